import type { LaunchOptions } from 'playwright-core';
import which from 'which';

// The headless shell comes first: it builds no browser window for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const getChromiumLaunchOptions = (): LaunchOptions => {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  // SwiftShader gives a headless browser WebGL, but is slow at compositing.
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--disable-gpu-compositing',
      '--enable-unsafe-swiftshader',
    ],
  };
};
