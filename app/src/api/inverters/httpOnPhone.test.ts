import { expect, test, vi } from 'vitest';

/** The part of React Native's XMLHttpRequest that axios uses. Sends nothing. */
class FakeXhr extends EventTarget {
  static onSend: (request: FakeXhr) => void;
  responseText = '';
  onloadend = null;
  onerror?: () => void;
  open = vi.fn();
  abort = vi.fn();
  send = () => FakeXhr.onSend(this);
}

// axios selects its adapter at import.
vi.stubGlobal('XMLHttpRequest', FakeXhr);
const { createRequestSender } = await import('./http');

const sendRequest = (onSend: typeof FakeXhr.onSend, timeoutMs = 30_000) => {
  FakeXhr.onSend = onSend;
  return createRequestSender('http://127.0.0.1:0')({
    path: '/',
    limits: { timeoutMs, maxReplyBytes: 1000 },
  });
};

test('aborts a request that exceeds the timeout', async () => {
  const onSend = vi.fn();
  await expect(sendRequest(onSend, 50)).rejects.toMatchObject({
    reason: 'timeout',
  });
  expect(onSend.mock.calls[0]![0].abort).toHaveBeenCalled();
});

test('aborts a download that exceeds the size limit', async () => {
  const onSend = vi.fn(request =>
    request.dispatchEvent(
      Object.assign(new Event('progress'), { loaded: 1001 }),
    ),
  );
  await expect(sendRequest(onSend)).rejects.toMatchObject({
    reason: 'invalidReply',
  });
  expect(onSend.mock.calls[0]![0].abort).toHaveBeenCalled();
});

test.each([
  ['Trust anchor for certification path not found.', 'httpsRequired'],
  ['Das Zertifikat für diesen Server ist ungültig.', 'httpsRequired'],
  ['Could not connect to the server.', 'unreachable'],
])('maps the system error "%s" to %s', async (message, reason) => {
  const reply = sendRequest(request => {
    request.responseText = message;
    request.onerror?.();
  });
  await expect(reply).rejects.toMatchObject({ reason });
});
