/** Returns a copy of `items` with `item` at `index`, or last if `index` is past the end. */
export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
