import type { TFunction } from 'i18next';
import type { Item } from '@/domain/item';
import { type Preset, PRESET_IDS, PRESETS } from '@/domain/presets';
import {
  applyExistingItem,
  applyPreset,
  createDraftFromItem,
  EMPTY_ITEM_DRAFT,
  EMPTY_LOT_DRAFT,
  type ItemDraft,
} from './item-form';

/** `quantity` prefills new stock: another lot of `itemId`, or the first lot of `presetId`. */
export type EditorParams = Partial<Record<'itemId' | 'presetId' | 'quantity', string>>;

/** What the draft was filled from. Saving a draft from an item updates that item. */
export type DraftSource =
  { kind: 'item'; name: string; item: Item } | { kind: 'preset'; name: string; preset: Preset };

export interface EditorSetup {
  mode: 'add' | 'edit';
  source: DraftSource | null;
  draft: ItemDraft;
}

/** Returns `null` when `itemId` refers to no item. */
export function resolveEditorSetup(
  { itemId, presetId, quantity }: EditorParams,
  items: readonly Item[],
  t: TFunction,
): EditorSetup | null {
  const addedStock = quantity === undefined ? null : { lots: [{ quantity, expiry: '' }] };

  if (itemId !== undefined) {
    const item = items.find(({ id }) => id === itemId);
    if (!item) return null;
    const source: DraftSource = { kind: 'item', name: item.name, item };
    return addedStock
      ? { mode: 'add', source, draft: applySource({ ...EMPTY_ITEM_DRAFT, ...addedStock }, source) }
      : { mode: 'edit', source, draft: createDraftFromItem(item) };
  }

  const knownPresetId = PRESET_IDS.find((id) => id === presetId);
  if (!knownPresetId) return { mode: 'add', source: null, draft: EMPTY_ITEM_DRAFT };
  const source: DraftSource = {
    kind: 'preset',
    name: t(`presets.${knownPresetId}.name`),
    preset: PRESETS[knownPresetId],
  };
  return {
    mode: 'add',
    source,
    draft: { ...applySource(EMPTY_ITEM_DRAFT, source), ...addedStock },
  };
}

export function applySource(
  draft: ItemDraft,
  source: DraftSource,
  previousSource?: DraftSource | null,
): ItemDraft {
  if (source.kind === 'item') return applyExistingItem(draft, source.item);
  const prefilledQuantity =
    previousSource?.kind === 'preset'
      ? String(previousSource.preset.quantity)
      : EMPTY_LOT_DRAFT.quantity;
  const hasOwnQuantity = draft.lots[0]?.quantity !== prefilledQuantity;
  return applyPreset(draft, source.preset, source.name, hasOwnQuantity);
}
