import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';

import type { DeviceHandler } from '@sonnensoll/dev/server/inverters/deviceServer';

import { createRequestSender } from '@/api/inverters/http';

import { startFakeInverter } from '../fakes/fakeInverter';

const sendToDevice = async (
  handleRequest: DeviceHandler,
  timeoutMs = 30_000,
) => {
  const { address, close } = await startFakeInverter(handleRequest);
  onTestFinished(close);
  return createRequestSender(`http://${address}`)({
    path: '/values?sid=secret',
    limits: { timeoutMs, maxReplyBytes: 100_000 },
  });
};

async function* repeatChunk(chunk: string) {
  for (;;) {
    yield await setTimeout(5, chunk);
  }
}

test('times out if the device never answers', async () => {
  const body = new Readable({ read: () => undefined });
  await expect(sendToDevice(() => ({ body }), 100)).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('times out if the device sends one byte at a time', async () => {
  const body = Readable.from(repeatChunk(' '));
  await expect(sendToDevice(() => ({ body }), 100)).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('aborts an endless reply', async () => {
  const body = Readable.from(repeatChunk(' '.repeat(30_000)));
  await expect(sendToDevice(() => ({ body }))).rejects.toMatchObject({
    reason: 'invalidReply',
  });
});

test('reports a redirect to HTTPS', async () => {
  const reply = sendToDevice(({ headers }) => ({
    status: 301,
    headers: { Location: `https://${headers.host}/` },
    body: '',
  }));
  await expect(reply).rejects.toMatchObject({ reason: 'httpsRequired' });
});

test('reports a dropped connection without the query', async () => {
  await expect(sendToDevice(() => null)).rejects.toMatchObject({
    reason: 'unreachable',
    message: 'The connection for /values failed',
  });
});

test("does not send a token from axios's global defaults", async () => {
  axios.defaults.headers.common.Authorization = 'Bearer backend-token';
  onTestFinished(() => {
    delete axios.defaults.headers.common.Authorization;
  });
  const { text } = await sendToDevice(({ headers }) => ({ body: headers }));
  expect(text).not.toContain('backend-token');
});
