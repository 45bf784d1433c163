import { expect, onTestFinished, test } from 'vitest';

import { startLoopbackService } from '@sonnensoll/dev/server/loopbackService';

import { createPushClient, PUSH_SEND_PATH } from './pushClient';
import { createWakeUpSender } from './wakeUpSender';

const MIXED_PROJECTS_RESPONSE = {
  errors: [
    {
      code: 'PUSH_TOO_MANY_EXPERIENCE_IDS',
      details: { '@team/sonnensoll': ['own'], '@other/app': ['foreign'] },
    },
  ],
};

test('a token of another Expo project does not block its batch', async () => {
  const service = await startLoopbackService(app => {
    app.post<{ Body: { to: string }[] }>(PUSH_SEND_PATH, ({ body }, reply) => {
      if (body.length > 1) {
        return reply.code(400).send(MIXED_PROJECTS_RESPONSE);
      }
      return body[0]?.to === 'own'
        ? reply.send({ data: [{ status: 'ok', id: 'own-ticket' }] })
        : reply.code(401).send({ errors: [{ code: 'UNAUTHORIZED' }] });
    });
  });
  onTestFinished(service.close);
  const pushClient = createPushClient({ baseUrl: service.baseUrl });
  const sendWakeUps = createWakeUpSender(pushClient, { requestIntervalMs: 0 });

  const tickets = await sendWakeUps(['foreign', 'own']);

  expect(tickets.get('own')).toEqual({ status: 'ok', id: 'own-ticket' });
});
