export const getOrCreate = <Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value => {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key) as Value;
};
