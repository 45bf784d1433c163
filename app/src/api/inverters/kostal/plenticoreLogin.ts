import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';

import type { DriverContext } from '@/api/inverters/driver';
import { createJsonPost } from '@/api/inverters/http';
import { InverterError } from '@/api/inverters/InverterError';
import { hashText } from '@/api/inverters/passwordGuard';
import { requestJson } from '@/api/inverters/replies';

const USER_NAME = 'user';
const NONCE_BYTE_COUNT = 12;
const IV_BYTE_COUNT = 16;
const TAG_BYTE_COUNT = 16;
/** Devices ask for 29,000 rounds. Far more would occupy a phone for minutes. */
const MAX_ROUND_COUNT = 200_000;

const challengeSchema = z.object({
  nonce: z.string(),
  transactionId: z.string(),
  salt: z.string().transform(text => base64.decode(text)),
  rounds: z.int().min(1).max(MAX_ROUND_COUNT),
});

type Challenge = z.infer<typeof challengeSchema>;

const signText = (key: Uint8Array, text: string): Uint8Array =>
  hmac(sha256, key, utf8ToBytes(text));

/** PBKDF2 takes seconds on a phone, so its result stays in the keystore. */
const getSaltedPassword = async (
  { secretStore, secretKey }: DriverContext,
  password: string,
  { salt, rounds }: Challenge,
): Promise<Uint8Array> => {
  const inputHash = hashText(`${base64.encode(salt)} ${rounds} ${password}`);
  const storedItem = await secretStore.getItem(secretKey);
  const [storedInputHash, storedKey] = storedItem?.split(' ') ?? [];
  if (storedInputHash === inputHash && storedKey) {
    return base64.decode(storedKey);
  }
  const key = await pbkdf2Async(sha256, password, salt, {
    c: rounds,
    dkLen: 32,
  });
  await secretStore.setItem(secretKey, `${inputHash} ${base64.encode(key)}`);
  return key;
};

const createSession = async (
  { sendRequest, getRandomBytes }: DriverContext,
  transactionId: string,
  token: string,
  sessionKey: Uint8Array,
): Promise<string> => {
  const iv = getRandomBytes(IV_BYTE_COUNT);
  const sealedToken = gcm(sessionKey, iv).encrypt(utf8ToBytes(token));
  const { sessionId } = await requestJson(
    sendRequest,
    createJsonPost('/api/v1/auth/create_session', {
      transactionId,
      iv: base64.encode(iv),
      tag: base64.encode(sealedToken.slice(-TAG_BYTE_COUNT)),
      payload: base64.encode(sealedToken.slice(0, -TAG_BYTE_COUNT)),
    }),
    z.object({ sessionId: z.string() }),
  );
  return sessionId;
};

/** Runs SCRAM-SHA-256 (RFC 5802) as the plant owner. Returns a session id. */
export const logIn = async (context: DriverContext): Promise<string> => {
  const { sendRequest, getRandomBytes, password } = context;
  if (password === null) {
    throw new InverterError(
      'passwordRequired',
      "A Plenticore needs the plant owner's password",
    );
  }
  const clientNonce = base64.encode(getRandomBytes(NONCE_BYTE_COUNT));
  const challenge = await requestJson(
    sendRequest,
    createJsonPost('/api/v1/auth/start', {
      username: USER_NAME,
      nonce: clientNonce,
    }),
    challengeSchema,
    { 403: 'locked' },
  );

  const { nonce, transactionId, salt, rounds } = challenge;
  const saltedPassword = await getSaltedPassword(context, password, challenge);
  const clientKey = signText(saltedPassword, 'Client Key');
  const storedKey = sha256(clientKey);
  const authMessage = `n=${USER_NAME},r=${clientNonce},r=${nonce},s=${base64.encode(salt)},i=${rounds},c=biws,r=${nonce}`;
  const proof = signText(storedKey, authMessage).map(
    (byte, index) => byte ^ (clientKey[index] ?? 0),
  );
  const { token, signature } = await requestJson(
    sendRequest,
    createJsonPost('/api/v1/auth/finish', {
      transactionId,
      proof: base64.encode(proof),
    }),
    z.object({ token: z.string(), signature: z.string() }),
    { 400: 'wrongPassword', 401: 'wrongPassword', 403: 'locked' },
  );

  const serverKey = signText(saltedPassword, 'Server Key');
  if (signature !== base64.encode(signText(serverKey, authMessage))) {
    throw new InverterError(
      'invalidReply',
      "The device's login signature is invalid",
    );
  }
  const sessionKey = hmac(
    sha256,
    storedKey,
    concatBytes(utf8ToBytes(`Session Key${authMessage}`), clientKey),
  );
  return createSession(context, transactionId, token, sessionKey);
};
