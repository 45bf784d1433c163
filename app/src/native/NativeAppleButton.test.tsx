import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
} from 'expo-apple-authentication';

import { NativeAppleButton } from './NativeAppleButton';

jest.mock('expo-apple-authentication');
jest.mock('@/hooks/useAppTheme', () => ({
  useAppTheme: () => ({ dark: true }),
}));

test("a dark theme draws Apple's own button in white", () => {
  const onPress = jest.fn();

  render(<NativeAppleButton onPress={onPress} />);

  expect(
    jest.mocked(AppleAuthenticationButton).mock.calls[0]![0],
  ).toMatchObject({
    buttonStyle: AppleAuthenticationButtonStyle.WHITE,
    onPress,
  });
});
