import { memoizeByIdentity } from './collections';
import type { Item } from './item';
import type { StoredState } from './stored-state';

// Android's AsyncStorage writes a value above about 2 MB and then cannot read it back.
export const MAX_STATE_BYTES = 1_500_000;

interface SerializedJson {
  text: string;
  /** The size of `text` in UTF-8. */
  byteCount: number;
}

const textEncoder = new TextEncoder();
const serializeItem = memoizeByIdentity<Item, SerializedJson>(serializeJson);

/** Gives the text of `JSON.stringify(state)`, and serializes only the items that have changed. */
export function serializeState(state: StoredState): SerializedJson {
  const envelope = serializeJson({ ...state, stockpile: { ...state.stockpile, items: [] } });
  const items = state.stockpile.items.map(serializeItem);
  const itemsText = items.map((item) => item.text).join(',');
  const commaCount = Math.max(0, items.length - 1);
  return {
    // A replacer function keeps "$" in the user's text from being read as a pattern.
    text: envelope.text.replace('"items":[]', () => `"items":[${itemsText}]`),
    byteCount: items.reduce(
      (total, item) => total + item.byteCount,
      envelope.byteCount + commaCount,
    ),
  };
}

function serializeJson(value: unknown): SerializedJson {
  const text = JSON.stringify(value);
  return { text, byteCount: textEncoder.encode(text).length };
}
