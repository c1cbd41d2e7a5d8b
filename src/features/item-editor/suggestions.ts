import type { TFunction } from 'i18next';
import type { Item } from '@/domain/item';
import { PRESET_IDS, PRESETS } from '@/domain/presets';
import { buildSearchText, compareStrings, createSearchMatcher } from '@/domain/text';
import type { DraftSource } from './editor-setup';

const MAX_SUGGESTIONS = 16;
const MAX_ITEM_SUGGESTIONS = 8;

interface IndexedSuggestion {
  source: DraftSource;
  searchText: string;
}

/** Lists the user's items, latest first, and the presets that none of them duplicates. */
export function indexSuggestions(items: readonly Item[], t: TFunction): IndexedSuggestion[] {
  const indexSource = (source: DraftSource): IndexedSuggestion => ({
    source,
    searchText: buildSearchText(source.name),
  });

  const itemSuggestions = [...items]
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
    .map((item) => indexSource({ kind: 'item', name: item.name, item }));
  const ownedNames = new Set(itemSuggestions.map(({ searchText }) => searchText));
  const presetSuggestions = PRESET_IDS.map((id) =>
    indexSource({ kind: 'preset', name: t(`presets.${id}`), preset: PRESETS[id] }),
  );
  return [
    ...itemSuggestions,
    ...presetSuggestions.filter(({ searchText }) => !ownedNames.has(searchText)),
  ];
}

/** Alternates matching items and presets, so that both kinds are visible without scrolling. */
export function findSuggestions(
  suggestions: readonly IndexedSuggestion[],
  query: string,
): DraftSource[] {
  const matchesQuery = createSearchMatcher(query);
  const sources = suggestions
    .filter(({ searchText }) => matchesQuery(searchText))
    .map(({ source }) => source);
  const items = sources.filter(({ kind }) => kind === 'item').slice(0, MAX_ITEM_SUGGESTIONS);
  const presets = sources.filter(({ kind }) => kind === 'preset');
  return Array.from({ length: MAX_SUGGESTIONS }, (_, index) => [items[index], presets[index]])
    .flat()
    .filter((source) => source !== undefined)
    .slice(0, MAX_SUGGESTIONS);
}
