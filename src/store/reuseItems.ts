import { shallow } from 'zustand/vanilla/shallow';

/** Returns `items` with unchanged objects, or the whole unchanged list, taken from `previousItems`. */
export function reuseItems<Item extends object>(previousItems: Item[], items: Item[]): Item[] {
  const reusedItems = items.map((item, index) => {
    const previousItem = previousItems[index];
    return previousItem && shallow(previousItem, item) ? previousItem : item;
  });
  return shallow(previousItems, reusedItems) ? previousItems : reusedItems;
}
