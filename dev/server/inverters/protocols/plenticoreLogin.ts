import {
  createDecipheriv,
  createHash,
  createHmac,
  pbkdf2Sync,
  randomUUID,
} from 'node:crypto';

import { z } from 'zod';

import type { DeviceHandler, DeviceReply } from '../deviceServer';
import { NOT_FOUND } from '../deviceServer';

const ROUND_COUNT = 29_000;
const SALT = 'U29ubmVuc29sbFNhbHo=';
const LOGIN_FAILED: DeviceReply = {
  status: 400,
  body: { message: 'authentication failed' },
};

const bytesSchema = z.base64().transform(text => Buffer.from(text, 'base64'));
const startSchema = z.object({
  username: z.literal('user'),
  nonce: z.base64(),
});
const finishSchema = z.object({
  transactionId: z.string(),
  proof: bytesSchema,
});
const sessionSchema = z.object({
  transactionId: z.string(),
  iv: bytesSchema,
  tag: bytesSchema,
  payload: bytesSchema,
});

const computeHash = (data: Uint8Array): Buffer =>
  createHash('sha256').update(data).digest();

const computeHmac = (key: Buffer, message: string | Buffer): Buffer =>
  createHmac('sha256', key).update(message).digest();

/**
 * Puts `handleAuthorized` behind the device's side of the login. It uses Node's
 * crypto, so it shares no cryptographic code with the driver.
 */
export const requirePlenticoreLogin = (
  password: string,
  handleAuthorized: DeviceHandler,
): DeviceHandler => {
  const saltedPassword = pbkdf2Sync(
    password,
    Buffer.from(SALT, 'base64'),
    ROUND_COUNT,
    32,
    'sha256',
  );
  const clientKey = computeHmac(saltedPassword, 'Client Key');
  const serverKey = computeHmac(saltedPassword, 'Server Key');
  const storedKey = computeHash(clientKey);
  const token = randomUUID();
  const authMessages = new Map<string, string>();
  const sessionHeaders = new Set<string>();

  const startLogin = (payload: unknown): DeviceReply => {
    const clientNonce = startSchema.parse(payload).nonce;
    const transactionId = randomUUID();
    const nonce = clientNonce + btoa(transactionId);
    authMessages.set(
      transactionId,
      `n=user,r=${clientNonce},r=${nonce},s=${SALT},i=${ROUND_COUNT},c=biws,r=${nonce}`,
    );
    return { body: { nonce, transactionId, salt: SALT, rounds: ROUND_COUNT } };
  };

  const finishLogin = (payload: unknown): DeviceReply => {
    const { transactionId, proof } = finishSchema.parse(payload);
    const authMessage = authMessages.get(transactionId) ?? '';
    const claimedKey = computeHmac(storedKey, authMessage).map(
      (byte, index) => byte ^ (proof[index] ?? 0),
    );
    const signature = computeHmac(serverKey, authMessage).toString('base64');
    return computeHash(claimedKey).equals(storedKey)
      ? { body: { token, signature } }
      : LOGIN_FAILED;
  };

  const createSession = (request: unknown): DeviceReply => {
    const { transactionId, iv, tag, payload } = sessionSchema.parse(request);
    const label = Buffer.from(
      `Session Key${authMessages.get(transactionId) ?? ''}`,
    );
    authMessages.delete(transactionId);
    const key = computeHmac(storedKey, Buffer.concat([label, clientKey]));
    const decipher = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(tag);
    if (
      Buffer.concat([decipher.update(payload), decipher.final()]).toString() !==
      token
    ) {
      return LOGIN_FAILED;
    }
    const sessionId = randomUUID();
    sessionHeaders.add(`Session ${sessionId}`);
    return { body: { sessionId } };
  };

  return request => {
    const { authorization = '' } = request.headers;
    if (!request.path.startsWith('/api/v1/')) {
      return NOT_FOUND;
    }
    switch (request.path) {
      case '/api/v1/info/version':
        return {
          body: {
            name: 'PUCK RESTful API',
            sw_version: '01.30.12092',
            hostname: 'scb',
          },
        };
      case '/api/v1/auth/start':
        return startLogin(JSON.parse(request.body));
      case '/api/v1/auth/finish':
        return finishLogin(JSON.parse(request.body));
      case '/api/v1/auth/create_session':
        return createSession(JSON.parse(request.body));
      case '/api/v1/auth/logout':
        sessionHeaders.delete(authorization);
        return { body: {} };
      default:
        return sessionHeaders.has(authorization)
          ? handleAuthorized(request)
          : { status: 401, body: {} };
    }
  };
};
