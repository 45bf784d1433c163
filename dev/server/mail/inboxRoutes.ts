import { htmlEscape } from 'escape-goat';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { emailAddressSchema } from '@sonnensoll/core/account';
import { renderHtmlDocument } from '@sonnensoll/server/mail/htmlDocument';

import type { InboxMessage, SmtpInbox } from './smtpInbox';

const MAX_DISPLAYED_MESSAGE_COUNT = 20;

const renderMessage = ({ to, subject, html }: InboxMessage): string => {
  const frameHtml = html.replace('<head>', '<head><base target="_blank">');
  return htmlEscape`
    <h2 style="font-size:17px">To: ${to}</h2>
    <iframe title="${subject}" srcdoc="${frameHtml}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style="width:100%;height:640px;border:1px solid #decbb5;border-radius:16px"></iframe>`;
};

export const inboxRoutes: FastifyPluginCallbackZod<{ inbox: SmtpInbox }> = (
  app,
  { inbox },
  done,
) => {
  app.get('/dev/inbox', (_request, reply) => {
    const messages = inbox.listMessages().slice(0, MAX_DISPLAYED_MESSAGE_COUNT);
    const contentHtml =
      messages.length > 0
        ? messages.map(renderMessage).join('')
        : '<p>No mail yet. Sign in with any address, then reload this page.</p>';
    return reply
      .type('text/html; charset=utf-8')
      .send(renderHtmlDocument('en', 'Development inbox', contentHtml));
  });

  app.get(
    '/dev/inbox/messages',
    {
      schema: { querystring: z.object({ to: emailAddressSchema.optional() }) },
    },
    request => inbox.listMessages(request.query.to),
  );

  done();
};
