const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Compares by UTF-16 code unit, which gives the same order on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trims `text` and replaces each run of whitespace, including line breaks, with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Removes differences in character width, letter case and spacing. */
export function normalizeForComparison(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Extends `normalizeForComparison` to accents and to katakana versus hiragana. */
function normalizeForSearch(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return normalizeForComparison(unaccentedText).replace(/[ァ-ヶ]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** Joins `fields` with a separator that no search term contains, so no term spans two fields. */
export function buildSearchText(...fields: string[]): string {
  return fields.map(normalizeForSearch).join('\n');
}

/** Returns a predicate that accepts a `buildSearchText` result containing every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const terms = query.split(/\s+/).map(normalizeForSearch);
  return (searchText) => terms.every((term) => searchText.includes(term));
}
