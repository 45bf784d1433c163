import { EventEmitter } from 'node:events';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  CATCH_UP_DELAY_MS,
  debounceWhileUnfocused,
} from './debounceWhileUnfocused';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createView = ({ isFocused }: { isFocused: boolean }) => {
  const events = new EventEmitter();
  const addListener = (eventName: string, listener: () => void) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };
  let value = 0;
  const view = debounceWhileUnfocused(
    {
      getSnapshot: () => value,
      subscribe: listener => addListener('change', listener),
    },
    {
      isFocused: () => isFocused,
      subscribeToFocus: listener => addListener('focus', listener),
    },
  );
  const notifiedValues: number[] = [];
  const unsubscribe = view.subscribe(() =>
    notifiedValues.push(view.getSnapshot()),
  );
  const incrementValue = () => {
    value += 1;
    events.emit('change');
  };
  return { view, events, notifiedValues, incrementValue, unsubscribe };
};

test('a focused screen gets every change at once', () => {
  const { incrementValue, notifiedValues } = createView({ isFocused: true });

  incrementValue();
  incrementValue();

  expect(notifiedValues).toEqual([1, 2]);
});

test('an unfocused screen keeps its last snapshot', () => {
  const { view, incrementValue } = createView({ isFocused: false });

  incrementValue();

  expect(view.getSnapshot()).toBe(0);
});

test('a screen catches up when it is focused again', () => {
  const { events, incrementValue, notifiedValues } = createView({
    isFocused: false,
  });

  incrementValue();
  events.emit('focus');

  expect(notifiedValues).toEqual([1]);
});

test('an unfocused screen catches up once after a burst of changes', () => {
  const { incrementValue, notifiedValues } = createView({ isFocused: false });

  incrementValue();
  vi.advanceTimersByTime(CATCH_UP_DELAY_MS - 1);
  incrementValue();
  vi.advanceTimersByTime(CATCH_UP_DELAY_MS - 1);
  incrementValue();
  vi.runAllTimers();

  expect(notifiedValues).toEqual([3]);
});

test('the last unsubscription leaves no listener and no timer', () => {
  const { events, incrementValue, unsubscribe } = createView({
    isFocused: false,
  });

  incrementValue();
  unsubscribe();

  expect([events.eventNames(), vi.getTimerCount()]).toEqual([[], 0]);
});

test('a change before the first subscription is not lost', () => {
  const { view, incrementValue, unsubscribe } = createView({
    isFocused: false,
  });
  unsubscribe();

  incrementValue();
  view.subscribe(vi.fn());

  expect(view.getSnapshot()).toBe(1);
});
