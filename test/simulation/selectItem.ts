/** Returns the item at `index`, which wraps around. Returns `undefined` when `items` is empty. */
export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}
