import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { getDescriptor, INVERTER_MAKES } from '@/api/inverters/registry';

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

test('iOS allows plain HTTP on the home network only', () => {
  const { NSAllowsLocalNetworking, NSExceptionDomains } =
    infoPlist.NSAppTransportSecurity;

  expect(NSAllowsLocalNetworking).toBe(true);
  expect(Object.keys(NSExceptionDomains)).toEqual(['fritz.box']);
});

test('Android allows plain HTTP, while the backend URL is HTTPS', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe(
    'true',
  );
  expect(config.extra.apiUrl).toMatch(/^https:/);
});

test.each([
  ['de', /Wechselrichter/],
  ['en', /inverter/],
])('iOS explains the local network permission in %s', (language, pattern) => {
  const path = new URL(
    `../../app/${config.locales[language]}`,
    import.meta.url,
  );
  const { ios } = JSON.parse(readFileSync(path, 'utf8'));

  expect(infoPlist.NSLocalNetworkUsageDescription).toBeDefined();
  expect(ios.NSLocalNetworkUsageDescription).toMatch(pattern);
});

test("iOS may browse every driver's mDNS service type", () => {
  const serviceTypes = INVERTER_MAKES.flatMap(
    make => getDescriptor(make).mdnsHint?.serviceType ?? [],
  );

  expect(new Set(infoPlist.NSBonjourServices)).toEqual(
    new Set(serviceTypes.map(type => `_${type}._tcp`)),
  );
});

test('iOS may run the background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
});
