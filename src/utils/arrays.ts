/** Returns a copy of `items` with `item` at `index`, or last if `index` is past the end. */
export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Every index must be within the bounds of `items`. */
export function getItemsAt<Item>(items: readonly Item[], indexes: number[]): Item[] {
  return indexes.map(index => items[index] as Item);
}
