/** Returns `count` items. `fraction` rises evenly from 0 for the first to 1 for the last. */
export function createSequence<Item>(
  count: number,
  createItem: (fraction: number, index: number) => Item,
): Item[] {
  return Array.from({ length: count }, (_, index) =>
    createItem(index / Math.max(1, count - 1), index),
  );
}

/** Returns the item at `index`, wrapping around at either end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined)
    throw new RangeError(`index ${index} is invalid for ${items.length} items`);
  return item;
}
