import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { expect, jest, test } from '@jest/globals';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { ThemedRoot } from '@/components/layout/ThemedRoot';

import { AppSlider } from './AppSlider';
import { FieldMessage } from './FieldMessage';
import { PickerField } from './PickerField';

const renderThemed = (element: ReactElement) =>
  renderAsync(<ThemedRoot colorScheme="light">{element}</ThemedRoot>);

test.each([
  { value: 10, actionName: 'increment', expected: 15 },
  { value: 10, actionName: 'decrement', expected: 5 },
  { value: 20, actionName: 'increment', expected: 20 },
  { value: 0, actionName: 'decrement', expected: 0 },
])(
  'the $actionName action moves a slider from $value to $expected',
  async ({ value, actionName, expected }) => {
    const onChange = jest.fn();
    await renderThemed(
      <AppSlider
        label="Time"
        valueText=""
        value={value}
        min={0}
        max={20}
        step={5}
        onChange={onChange}
      />,
    );

    fireEvent(
      screen.getByRole('adjustable', { name: 'Time' }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);

test('the native picker gets its label', async () => {
  await renderThemed(
    <PickerField
      label="Tilt"
      options={[{ value: '30', label: '30°' }]}
      value="30"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Tilt')).toBeTruthy();
});

test('the error of a field is announced', async () => {
  await renderThemed(<FieldMessage error="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a number',
  );
});
