/** Returns the `items` whose text contains every word of `query`, in any case. */
export function filterByWords<Item>(
  items: Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = getSearchText(item).toLowerCase();
    return words.every(word => text.includes(word));
  });
}
