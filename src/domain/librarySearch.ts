export type SortOrder = 'newest' | 'name';

/** Lower-cases `text` and removes its diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `query`, ignoring case and diacritics. */
export function searchItems<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return terms.every(term => text.includes(term));
  });
}

/** Pads numbers so that `Part 2` precedes `Part 10`. `Intl.Collator` would make one native call per comparison. */
function createNameKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, digits => digits.padStart(12, '0'));
}

export function sortModels<Item extends { name: string; createdAt: string }>(models: Item[], order: SortOrder): Item[] {
  return models
    .map(model => ({ model, key: order === 'name' ? createNameKey(model.name) : -Date.parse(model.createdAt) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ model }) => model);
}
