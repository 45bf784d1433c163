import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { App } from './App';
import { createProductionServices } from './native/createProductionServices';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const createServices = (apiUrl: string) => {
  Constants.expoConfig!.extra!.apiUrl = apiUrl;
  return createProductionServices();
};

test('the production root leads from the welcome screen to the wizard', async () => {
  render(<App services={createServices('https://127.0.0.1:1')} />);

  fireEvent.press(
    await screen.findByRole(
      'button',
      { name: 'Add system' },
      { timeout: 60_000 },
    ),
  );

  expect(await screen.findByText('Where is your system?')).toBeTruthy();
  expect(
    await screen.findByText(
      'The list of places is unavailable',
      {},
      { timeout: 60_000 },
    ),
  ).toBeTruthy();
});

test('production refuses a backend without HTTPS', () => {
  expect(() => createServices('http://127.0.0.1:1')).toThrow(
    'must be an HTTPS URL',
  );
});
