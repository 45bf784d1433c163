import { Dimensions, Text, View } from 'react-native';

import { expect, jest, test } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { BelowFold } from './BelowFold';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual<object>('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.useFakeTimers();

const createElement = (isFocused: boolean) => {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <BelowFold>
      <Text>Card</Text>
    </BelowFold>
  );
};

const setFocus = async (isFocused: boolean) => {
  screen.rerender(createElement(isFocused));
  await act(() => jest.runAllTimersAsync());
};

const renderAndLeave = async (offsetBelowWindow: number) => {
  const top = Dimensions.get('window').height + offsetBelowWindow;
  jest
    .spyOn(View.prototype, 'getBoundingClientRect')
    .mockReturnValue({ top } as DOMRect);
  render(createElement(true));
  await setFocus(false);
};

test('cards inside the window stay when the screen is left', async () => {
  await renderAndLeave(-1);

  expect(screen.queryByText('Card')).not.toBeNull();
});

test('cards below the window are hidden when the screen is left', async () => {
  await renderAndLeave(1);

  expect(screen.queryByText('Card')).toBeNull();
});

test('hidden cards return with the focus', async () => {
  await renderAndLeave(1);

  await setFocus(true);

  expect(screen.queryByText('Card')).not.toBeNull();
});
