import assert from 'node:assert/strict';

/**
 * Compares the properties that `expected` has. Arrays must have equal length,
 * and a number must round to the expected one at its last decimal.
 */
export const assertMatches = (
  actual: unknown,
  expected: unknown,
  path = 'result',
): void => {
  const message = `${path} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  if (typeof actual === 'number' && typeof expected === 'number') {
    const decimalCount = String(expected).split('.')[1]?.length ?? 0;
    assert.ok(
      Math.abs(actual - expected) <= 0.5001 * 10 ** -decimalCount,
      message,
    );
  } else if (actual instanceof Object && expected instanceof Object) {
    if (Array.isArray(expected)) {
      assert.equal(Object.keys(actual).length, expected.length, message);
    }
    for (const [key, value] of Object.entries(expected)) {
      assertMatches(Reflect.get(actual, key), value, `${path}.${key}`);
    }
  } else {
    assert.equal(actual, expected, message);
  }
};
