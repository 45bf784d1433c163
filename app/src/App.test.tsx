import { Appearance, Platform } from 'react-native';

import { expect, jest, test } from '@jest/globals';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';

import { entitlementSchema } from '@sonnensoll/core/subscription';
import { createFakeExpectationApi } from '@sonnensoll/test/fakes/fakeExpectationApi';

import { App } from './App';
import { RuntimeProvider } from './components/layout/RuntimeProvider';
import { createProductionServices } from './native/createProductionServices';
import fixture from './storage/fixtures/format-1.json';
import type { Billing } from './types/billing';
import { logger } from './utils/logger';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

type RenderedNode =
  { type: string; children: RenderedNode[] | null } | string | null;

const WAIT_OPTIONS = { timeout: 60_000 };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const createServices = (apiUrl: string) => {
  Constants.expoConfig!.extra!.apiUrl = apiUrl;
  return createProductionServices();
};

/** Production sells no subscription, so billing is a stub that unlocks every tab. */
const createServicesWithStoredData = async () => {
  const services = createServices('https://127.0.0.1:1');
  const keyValueStore = await services.storage.open();
  for (const [key, json] of Object.entries(fixture.storage)) {
    keyValueStore.set(key, JSON.stringify(json));
  }
  // Under Jest, MMKV returns an empty store on every call.
  jest.spyOn(services.storage, 'open').mockResolvedValue(keyValueStore);
  jest
    .spyOn(services.clock, 'now')
    .mockReturnValue(Date.parse('2026-05-10T10:00Z'));
  services.backend.expectation = createFakeExpectationApi(services.clock);
  const entitlement = entitlementSchema.parse(
    fixture.storage['state/entitlement'],
  );
  const billing = {
    getEntitlement: () => Promise.resolve(entitlement),
  } as Billing;
  return { ...services, billing };
};

/** A browser draws such strings, but a phone reports an error. */
const listStringsOutsideText = (nodes: RenderedNode[]): string[] =>
  nodes.flatMap(node => {
    if (typeof node === 'string') {
      return node;
    }
    return node?.children && node.type !== 'Text'
      ? listStringsOutsideText(node.children)
      : [];
  });

const TEXT_BY_TAB = {
  Overview: 'Where are your kWh?',
  History: 'Records',
  Flow: 'Daily balance',
  Systems: 'Add system',
  Settings: 'Electricity price',
};

test('the production root leads from the welcome screen to the wizard', async () => {
  render(<App services={createServices('https://127.0.0.1:1')} />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Add system' }, WAIT_OPTIONS),
  );

  expect(await screen.findByText('Where is your system?')).toBeTruthy();
  expect(
    await screen.findByText(
      'The list of places is unavailable',
      {},
      WAIT_OPTIONS,
    ),
  ).toBeTruthy();
});

test('the production root renders every tab with stored data', async () => {
  const logError = jest.spyOn(console, 'error').mockReturnValue();
  render(<App services={await createServicesWithStoredData()} />);

  for (const [name, text] of Object.entries(TEXT_BY_TAB)) {
    fireEvent.press(await screen.findByRole(TAB_ROLE, { name }, WAIT_OPTIONS));
    expect(await screen.findAllByText(text, {}, WAIT_OPTIONS)).not.toEqual([]);
    expect(listStringsOutsideText([screen.toJSON()].flat())).toEqual([]);
  }
  // The tab navigator's own timer causes React's act() warning.
  expect(
    logError.mock.calls.filter(
      ([message]) => !String(message).includes('act(...)'),
    ),
  ).toEqual([]);
});

/** The wizard calls `createUuid` while it renders. */
const openThrowingWizard = async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(logger, 'error').mockReturnValue();
  const services = createServices('https://127.0.0.1:1');
  const createUuid = jest
    .spyOn(services, 'createUuid')
    .mockImplementation(() => {
      throw new Error('createUuid failed');
    });
  render(<App services={services} />);
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add system' }, WAIT_OPTIONS),
  );
  await screen.findByText('Something went wrong here');
  return createUuid;
};

test('a screen that throws can be tried again', async () => {
  const createUuid = await openThrowingWizard();
  createUuid.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Where is your system?')).toBeTruthy();
});

test('a screen that throws can be left', async () => {
  await openThrowingWizard();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByRole('button', { name: 'Add system' }),
  ).toBeTruthy();
});

test('the stored colour scheme is applied to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  render(<RuntimeProvider services={await createServicesWithStoredData()} />);

  await waitFor(
    () => expect(setColorScheme).toHaveBeenCalledWith('dark'),
    WAIT_OPTIONS,
  );
});

test('production refuses a backend without HTTPS', () => {
  expect(() => createServices('http://127.0.0.1:1')).toThrow(
    'must be an HTTPS URL',
  );
});
