import { generateKeyPairSync } from 'node:crypto';

export const generatePem = (namedCurve: string): string =>
  generateKeyPairSync('ec', { namedCurve })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

export const ACCOUNT_ENVIRONMENT = {
  PUBLIC_URL: 'https://sonnensoll.test',
  ACCOUNT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'anmeldung@sonnensoll.test',
  APPLE_CLIENT_ID: 'test.sonnensoll.app',
  APPLE_TEAM_ID: 'TEAM000001',
  APPLE_KEY_ID: 'KEY0000001',
  APPLE_PRIVATE_KEY: generatePem('P-256'),
};
