import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  CODE_SIGN_IN_PATH,
  EMAIL_SIGN_IN_PATH,
  LINK_SIGN_IN_PATH,
} from '@sonnensoll/core/account';
import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import {
  getOutcome,
  startAccountServer,
  TEST_EMAIL,
} from '@sonnensoll/test/support/accountServer';

const server = await startAccountServer();
beforeEach(server.resetState);
afterAll(server.close);

describe.each([
  { method: 'code', path: CODE_SIGN_IN_PATH, otherPath: LINK_SIGN_IN_PATH },
  { method: 'link', path: LINK_SIGN_IN_PATH, otherPath: CODE_SIGN_IN_PATH },
])('the $method', ({ method, path, otherPath }) => {
  test('signs in', async () => {
    const response = await server.postJson(path, await server.requestSignIn());

    expect(response.json().account).toEqual({
      uid: expect.any(String),
      email: TEST_EMAIL,
      provider: 'email',
    });
  });

  test('is single-use', async () => {
    const pendingSignIn = await server.requestSignIn();
    await server.postJson(path, pendingSignIn);

    const response = await server.postJson(path, pendingSignIn);

    expect(getOutcome(response)).toBe('400 sign_in_expired');
  });

  test('is invalid after the other method was used', async () => {
    const pendingSignIn = await server.requestSignIn();
    await server.postJson(otherPath, pendingSignIn);

    const response = await server.postJson(path, pendingSignIn);

    expect(getOutcome(response)).toBe('400 sign_in_expired');
  });

  test.each([
    [14, '200'],
    [15, '400 sign_in_expired'],
  ])('after %i minutes gives %s', async (ageMinutes, expectedOutcome) => {
    const pendingSignIn = await server.requestSignIn();
    server.advanceClock(ageMinutes * MS_PER_MINUTE);

    const response = await server.postJson(path, pendingSignIn);

    expect(getOutcome(response)).toBe(expectedOutcome);
  });

  test.each([TEST_EMAIL, 'ben@example.org'])(
    'of another request for %s does not sign this phone in',
    async otherEmail => {
      const { requestSecret } = await server.requestSignIn();
      const otherSignIn = await server.requestSignIn(otherEmail);

      const response = await server.postJson(path, {
        ...otherSignIn,
        requestSecret,
      });

      expect(getOutcome(response)).toBe(`400 wrong_${method}`);
    },
  );

  test('succeeds once when two servers receive it concurrently', async () => {
    const apps = [server.app, await server.createApp()];
    const body = await server.requestSignIn();

    const responses = await Promise.all(
      apps.map(app => app.inject({ method: 'POST', url: path, body })),
    );

    expect(responses.map(getOutcome).sort()).toEqual([
      '200',
      '400 sign_in_expired',
    ]);
  });
});

test('letter case and spaces in the address select the same account', async () => {
  const firstSession = await server.signIn('anna@example.org');

  const secondSession = await server.signIn(' Anna @Example.ORG ');

  expect(secondSession.account).toEqual(firstSession.account);
});

test('an address with an internationalised domain receives the mail', async () => {
  await server.requestSignIn('info@müller.example');

  const response = await server.app.inject({
    url: '/dev/inbox/messages',
    query: { to: 'info@müller.example' },
  });

  expect(response.json()).toHaveLength(1);
});

test.each([TEST_EMAIL, 'unknown@example.org'])(
  'the response for %s does not reveal whether an account exists',
  async email => {
    await server.signIn(TEST_EMAIL);

    const response = await server.postJson(EMAIL_SIGN_IN_PATH, {
      email,
      language: 'de',
    });

    expect(response.json()).toEqual({
      requestSecret: expect.stringMatching(/^.{43}$/),
    });
  },
);

describe.each([
  {
    language: 'de',
    subject: 'Deine Anmeldung bei Sonnensoll',
    buttonLabel: 'Sonnensoll öffnen',
  },
  {
    language: 'en',
    subject: 'Sign in to Sonnensoll',
    buttonLabel: 'Open Sonnensoll',
  },
] as const)('in $language', ({ language, subject, buttonLabel }) => {
  test('the HTML part has the code and link of the text part', async () => {
    const { code, link } = await server.requestSignIn(TEST_EMAIL, language);

    const [mail] = server.standIns.inbox.listMessages(TEST_EMAIL);

    expect(mail?.subject).toBe(subject);
    expect(mail?.html).toContain(`>${code}<`);
    expect(mail?.html).toContain(`href="${link}"`);
  });

  test('the link leads to a page that opens the app', async () => {
    const { link } = await server.requestSignIn(TEST_EMAIL, language);

    const page = await server.app.inject(new URL(link).pathname);

    expect(page.body).toContain('href="sonnensoll://sign-in"');
    expect(page.body).toContain(buttonLabel);
  });
});

test('the link carries its token in the fragment only', async () => {
  const { link, linkToken } = await server.requestSignIn();

  expect(link).toBe(`https://sonnensoll.test/sign-in/de#token=${linkToken}`);
});

test.each(['GET', 'HEAD'] as const)(
  "a mail scanner's %s does not consume the link",
  async method => {
    const pendingSignIn = await server.requestSignIn();
    const page = await server.app.inject({ method, url: pendingSignIn.link });

    const response = await server.postJson(LINK_SIGN_IN_PATH, pendingSignIn);

    expect([page, response].map(getOutcome)).toEqual(['200', '200']);
  },
);
