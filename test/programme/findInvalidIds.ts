/** Returns the ids of the items that fail `isValid`, so that a failed assertion names them. */
export function findInvalidIds<Item extends { id: string }>(
  items: Item[],
  isValid: (item: Item, index: number) => boolean,
): string[] {
  if (items.length === 0) {
    throw new Error('items is empty, so isValid would never be evaluated');
  }
  return items.filter((item, index) => !isValid(item, index)).map(({ id }) => id);
}
