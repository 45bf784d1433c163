import type { LaunchOptions } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const getChromiumLaunchOptions = (): LaunchOptions => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  // SwiftShader gives a headless browser WebGL.
  return {
    executablePath,
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  };
};
