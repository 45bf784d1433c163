import { expect, test, vi } from 'vitest';

import { pauseWhileUnfocused } from './pauseWhileUnfocused';

const createChangedWhileUnfocused = () => {
  const source = { getSnapshot: vi.fn(() => 'old'), subscribe: () => vi.fn() };
  const screen = {
    isFocused: vi.fn(() => false),
    addListener: vi.fn(() => vi.fn()),
  };
  const view = pauseWhileUnfocused(source, screen);
  source.getSnapshot.mockReturnValue('new');
  return { view, screen };
};

test('an unfocused screen keeps its last snapshot', () => {
  expect(createChangedWhileUnfocused().view.getSnapshot()).toBe('old');
});

test('a screen catches up when it is focused again', () => {
  const { view, screen } = createChangedWhileUnfocused();
  screen.isFocused.mockReturnValue(true);

  expect(view.getSnapshot()).toBe('new');
});
