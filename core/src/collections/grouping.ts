export const appendToGroup = <Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export const groupBy = <Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> => {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    appendToGroup(groups, getKey(item), item);
  }
  return groups;
};

/** Returns the connected components of the graph that `areLinked` defines. */
export const groupConnected = <Item>(
  items: readonly Item[],
  areLinked: (first: Item, second: Item) => boolean,
): [Item, ...Item[]][] => {
  let groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const linkedGroups = groups.filter(group =>
      group.some(member => areLinked(member, item)),
    );
    groups = groups.filter(group => !linkedGroups.includes(group));
    groups.push([item, ...linkedGroups.flat()]);
  }
  return groups;
};
