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
  /** A preset that duplicates an item is offered only after typing, for a second location. */
  needsQuery?: boolean;
}

/** Lists the user's items, latest first, and then the presets. */
export function indexSuggestions(items: readonly Item[], t: TFunction): IndexedSuggestion[] {
  const itemSuggestions = [...items]
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
    .map((item): IndexedSuggestion => ({
      source: { kind: 'item', name: item.name, item },
      searchText: buildSearchText(item.name),
    }));
  const ownedNames = new Set(itemSuggestions.map(({ searchText }) => searchText));

  const presetSuggestions = PRESET_IDS.map((id): IndexedSuggestion => {
    const name = t(`presets.${id}.name`);
    return {
      source: { kind: 'preset', name, preset: PRESETS[id] },
      searchText: buildSearchText(name, t(`presets.${id}.keywords`)),
      needsQuery: ownedNames.has(buildSearchText(name)),
    };
  });
  return [...itemSuggestions, ...presetSuggestions];
}

/** Alternates matching items and presets, so that both kinds are visible without scrolling. */
export function findSuggestions(
  suggestions: readonly IndexedSuggestion[],
  query: string,
): DraftSource[] {
  const matchesQuery = createSearchMatcher(query);
  const sources = suggestions
    .filter(({ searchText, needsQuery }) => (query === '' ? !needsQuery : matchesQuery(searchText)))
    .map(({ source }) => source);
  const items = sources.filter(({ kind }) => kind === 'item').slice(0, MAX_ITEM_SUGGESTIONS);
  const presets = sources.filter(({ kind }) => kind === 'preset');
  return Array.from({ length: MAX_SUGGESTIONS }, (_, index) => [items[index], presets[index]])
    .flat()
    .filter((source) => source !== undefined)
    .slice(0, MAX_SUGGESTIONS);
}
