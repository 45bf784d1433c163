import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { createServer } from 'node:net';

import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { EMAIL_SIGN_IN_PATH } from '@sonnensoll/core/account';
import {
  getOutcome,
  startAccountServer,
  TEST_EMAIL,
} from '@sonnensoll/test/support/accountServer';

import { createSmtpMailer } from './mailer';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

const listenOnLoopback = async (tcpServer: Server) => {
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tcpServer.address() as AddressInfo;
  return `smtp://127.0.0.1:${port}?requireTLS=false`;
};

const startFaultySmtpServer = (handleConnection: (socket: Socket) => void) => {
  const tcpServer = createServer(socket => {
    socket.on('error', () => socket.destroy());
    handleConnection(socket);
  });
  onTestFinished(() => {
    tcpServer.close();
  });
  return listenOnLoopback(tcpServer);
};

const getClosedPortUrl = async () => {
  const tcpServer = createServer();
  const smtpUrl = await listenOnLoopback(tcpServer);
  await once(tcpServer.close(), 'close');
  return smtpUrl;
};

const startRejectingSmtpServer = (status: number) =>
  startFaultySmtpServer(socket => {
    socket.write('220 ready\r\n');
    socket.on('data', command => {
      const isRecipientCommand = command.toString().startsWith('RCPT');
      socket.write(
        isRecipientCommand ? `${status} no ${TEST_EMAIL}\r\n` : '250 ok\r\n',
      );
    });
  });

const requestSignInVia = async (smtpUrl: string, timeoutMs?: number) => {
  const senderAddress = 'anmeldung@sonnensoll.test';
  const app = await server.createApp({
    mailer: createSmtpMailer({ smtpUrl, senderAddress, timeoutMs }),
  });
  const body = { email: TEST_EMAIL, language: 'de' };
  return getOutcome(
    await app.inject({ method: 'POST', url: EMAIL_SIGN_IN_PATH, body }),
  );
};

test('reports an SMTP server that is down', async () => {
  const smtpUrl = await getClosedPortUrl();

  expect(await requestSignInVia(smtpUrl)).toBe('503 mail_unavailable');
});

test.each<[string, (socket: Socket) => void]>([
  ['never responds', socket => socket.resume()],
  ['stalls after its greeting', socket => socket.write('220 ready\r\n')],
  ['sends a malformed response', socket => socket.write('<html>\r\n')],
  ['closes the connection', socket => socket.end()],
])('reports an SMTP server that %s', async (_, handleConnection) => {
  const smtpUrl = await startFaultySmtpServer(handleConnection);

  expect(await requestSignInVia(smtpUrl, 200)).toBe('503 mail_unavailable');
});

test.each([
  [550, '400 email_rejected'],
  [450, '503 mail_unavailable'],
])('maps recipient status %i to %s', async (status, expectedOutcome) => {
  const smtpUrl = await startRejectingSmtpServer(status);

  expect(await requestSignInVia(smtpUrl)).toBe(expectedOutcome);
});

test('logs an SMTP error without the recipient', async () => {
  await requestSignInVia(await startRejectingSmtpServer(450));

  expect(server.getLogText()).toContain('EENVELOPE');
  expect(server.getLogText()).not.toContain(TEST_EMAIL);
});

test('refuses an unencrypted connection by default', async () => {
  const smtpUrl = new URL(server.standIns.inbox.smtpUrl);
  smtpUrl.searchParams.delete('requireTLS');

  expect(await requestSignInVia(smtpUrl.href)).toBe('503 mail_unavailable');
});

test('attempts during an outage do not count against the address', async () => {
  const smtpUrl = await getClosedPortUrl();
  for (let attempt = 0; attempt < 7; attempt += 1) {
    await requestSignInVia(smtpUrl);
  }

  expect(await requestSignInVia(server.standIns.inbox.smtpUrl)).toBe('200');
});
