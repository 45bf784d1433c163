import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';

import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  ACCOUNT_PATH,
  BACKUP_CONTENT_TYPE,
  BACKUP_METADATA_PATH,
  BACKUP_PATH,
  MAX_BACKUP_BYTES,
} from '@sonnensoll/core/account';
import {
  getAuthHeaders,
  getOutcome,
  startAccountServer,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
afterAll(server.close);

let headers: Record<string, string>;

beforeEach(async () => {
  await server.resetState();
  headers = getAuthHeaders(await server.signIn());
});

const PHONE_A = { writerId: randomUUID(), sequenceNumber: '1' };
const PHONE_B = { writerId: randomUUID(), sequenceNumber: '1' };

const putBackup = (
  body: string | Buffer | Readable,
  query: Record<string, string>,
  extraHeaders = {},
) =>
  server.app.inject({
    method: 'PUT',
    url: BACKUP_PATH,
    query,
    headers: {
      ...headers,
      'content-type': BACKUP_CONTENT_TYPE,
      ...extraHeaders,
    },
    body,
  });

/** Uploads `body` and returns the new revision. */
const createRevision = async (
  body: string | Buffer,
  query: Record<string, string>,
): Promise<string> => (await putBackup(body, query)).json().revision;

const getBackup = (revision: string) =>
  server.app.inject({ url: BACKUP_PATH, query: { revision }, headers });

const getMetadata = () =>
  server.app.inject({ url: BACKUP_METADATA_PATH, headers });

const deleteBackup = (revision: string) =>
  server.app.inject({
    method: 'DELETE',
    url: BACKUP_PATH,
    query: { revision },
    headers,
  });

test('a blob at the size limit is returned byte for byte', async () => {
  const blob = randomBytes(MAX_BACKUP_BYTES);

  const response = await getBackup(await createRevision(blob, PHONE_A));

  expect(response.rawPayload.equals(blob)).toBe(true);
});

test('the metadata describes the last upload', async () => {
  const revision = await createRevision('12345', PHONE_A);

  expect((await getMetadata()).json()).toEqual({
    revision,
    sizeBytes: 5,
    updatedAt: new Date(server.getNowMs()).toISOString(),
  });
});

test('another user cannot read the blob', async () => {
  const revision = await createRevision('first', PHONE_A);

  headers = getAuthHeaders(await server.signIn('ben@example.org'));

  expect(getOutcome(await getBackup(revision))).toBe('404 backup_not_found');
  expect(getOutcome(await getMetadata())).toBe('404 backup_not_found');
});

test('another user cannot change the blob', async () => {
  const ownerHeaders = headers;
  const revision = await createRevision('first', PHONE_A);

  headers = getAuthHeaders(await server.signIn('ben@example.org'));
  await deleteBackup(revision);
  await putBackup('foreign', PHONE_A);

  headers = ownerHeaders;
  expect((await getBackup(revision)).body).toBe('first');
});

test('a fresh phone cannot overwrite the backup', async () => {
  const revision = await createRevision('first', PHONE_A);

  const response = await putBackup('second', PHONE_B);

  expect(getOutcome(response)).toBe('409 backup_conflict');
  expect((await getBackup(revision)).body).toBe('first');
});

test.each([
  [
    'overwrite',
    (baseRevision: string) =>
      putBackup('third', { ...PHONE_A, sequenceNumber: '2', baseRevision }),
  ],
  ['discard', deleteBackup],
  ['download', getBackup],
])('an outdated revision cannot %s a newer backup', async (_, sendRequest) => {
  const baseRevision = await createRevision('first', PHONE_A);
  const revision = await createRevision('second', { ...PHONE_B, baseRevision });

  const response = await sendRequest(baseRevision);

  expect(getOutcome(response)).toBe('409 backup_conflict');
  expect((await getBackup(revision)).body).toBe('second');
});

test('only one of two concurrent phones writes', async () => {
  const responses = await Promise.all([
    putBackup('a', PHONE_A),
    putBackup('b', PHONE_B),
  ]);

  expect(responses.map(getOutcome).sort()).toEqual([
    '200',
    '409 backup_conflict',
  ]);
});

test('a discarded revision cannot be the base of an upload', async () => {
  const baseRevision = await createRevision('first', PHONE_A);
  await deleteBackup(baseRevision);

  const response = await putBackup('second', { ...PHONE_A, baseRevision });

  expect(getOutcome(response)).toBe('409 backup_conflict');
});

test('an outdated phone cannot overwrite a re-created backup', async () => {
  const baseRevision = await createRevision('same', PHONE_A);
  await deleteBackup(baseRevision);
  const revision = await createRevision('same', PHONE_B);

  const response = await putBackup('outdated', { ...PHONE_A, baseRevision });

  expect(getOutcome(response)).toBe('409 backup_conflict');
  expect((await getBackup(revision)).body).toBe('same');
});

test.each(['1', '2'])(
  'after a lost response, upload number %s causes no conflict',
  async sequenceNumber => {
    await putBackup('response lost', PHONE_A);

    const revision = await createRevision('retry', {
      ...PHONE_A,
      sequenceNumber,
    });

    expect((await getBackup(revision)).body).toBe('retry');
  },
);

test('a delayed upload cannot replace a later one of the same phone', async () => {
  await putBackup('later', { ...PHONE_A, sequenceNumber: '2' });

  const response = await putBackup('delayed', {
    ...PHONE_A,
    sequenceNumber: '1',
  });

  expect(getOutcome(response)).toBe('409 backup_conflict');
});

test('a discard can be retried', async () => {
  const revision = await createRevision('first', PHONE_A);
  await deleteBackup(revision);

  expect(getOutcome(await deleteBackup(revision))).toBe('204');
});

test('rejects an empty body', async () => {
  expect(getOutcome(await putBackup('', PHONE_A))).toBe('400 invalid_request');
});

test('does not store a truncated body', async () => {
  await putBackup('12345', PHONE_A, { 'content-length': '10' });

  expect(getOutcome(await getMetadata())).toBe('404 backup_not_found');
});

test.each([
  [{ authorization: 'Bearer unknown' }, '401 invalid_session'],
  [{ 'content-length': MAX_BACKUP_BYTES + 1 }, '413 backup_too_large'],
])(
  'rejects %j without waiting for the body',
  async (extraHeaders, expectedOutcome) => {
    const unfinishedBody = new PassThrough();

    const response = await putBackup(unfinishedBody, PHONE_A, extraHeaders);

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

test('rejects an oversized body of undeclared length', async () => {
  const body = Readable.from([Buffer.alloc(MAX_BACKUP_BYTES + 1)]);

  expect(getOutcome(await putBackup(body, PHONE_A))).toBe(
    '413 backup_too_large',
  );
});

test('rejects an upload whose account is deleted while it is sent', async () => {
  async function* generateBody() {
    await server.app.inject({ method: 'DELETE', url: ACCOUNT_PATH, headers });
    yield Buffer.from('ciphertext');
  }

  const response = await putBackup(Readable.from(generateBody()), PHONE_A);

  expect(getOutcome(response)).toBe('401 invalid_session');
});
