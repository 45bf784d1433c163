import { expect, test } from 'vitest';

import { runExpoCli } from '../support/expoCli';

const config = JSON.parse(
  await runExpoCli('app', ['config', '--type', 'introspect', '--json']),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS allows no arbitrary HTTP loads', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
