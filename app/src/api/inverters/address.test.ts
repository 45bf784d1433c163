import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseInverterAddress } from './address';

test.each([
  ['192.168.178.40', '192.168.178.40'],
  [' 192,168, 178,40 ', '192.168.178.40'],
  ['192.168.001.020', '192.168.1.20'],
  ['10.0.0.5 : 8484', '10.0.0.5:8484'],
  ['HTTP://Fronius.Fritz.Box/#/dashboard', 'fronius.fritz.box'],
  ['https://172.16.0.9:443/login?next=a@b.de', '172.16.0.9'],
  ['http://admin:secret@opendtu.local./', 'opendtu.local'],
  ['169.254.12.3', '169.254.12.3'],
  ['scb', 'scb'],
])('normalizes "%s" to %s', (text, address) => {
  expect(parseInverterAddress(text)).toMatchObject({ isValid: true, address });
});

test.each([
  ['  ', 'empty'],
  ['192.168.1', 'malformed'],
  ['192.168.1.256', 'malformed'],
  ['192.168.1.2 3', 'malformed'],
  ['192.168.1.2:0', 'malformed'],
  ['192.168.1.2:70000', 'malformed'],
  ['3405803777', 'malformed'],
  ['0xcb007101', 'malformed'],
  ['ftp://192.168.1.2', 'malformed'],
  ['203.0.113.1', 'notHomeNetwork'],
  ['172.32.0.1', 'notHomeNetwork'],
  ['192.168.1.2.example.com', 'notHomeNetwork'],
  ['http://192.168.1.2@example.com', 'notHomeNetwork'],
  ['notfritz.box', 'notHomeNetwork'],
])('rejects "%s" as %s', (text, problem) => {
  expect(parseInverterAddress(text)).toEqual({ isValid: false, problem });
});

test('a URL parser reads an accepted host unchanged', () => {
  const fragment = fc.constantFrom(
    '10',
    '010',
    '0x1',
    '1',
    'a',
    'local',
    '.',
    ',',
    ':',
    '@',
    '/',
    '10.0.0',
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 7 }), fragments => {
      const parsed = parseInverterAddress(fragments.join(''));
      fc.pre(parsed.isValid);
      expect(new URL(`http://${parsed.address}`).hostname).toBe(parsed.host);
    }),
  );
});
