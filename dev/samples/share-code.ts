import { encodeShareCode } from '@/domain/share-code';
import { buildSharePayload } from '@/domain/share-payload';
import type { Stockpile } from '@/domain/stockpile';

export function encodeStockpile(stockpile: Stockpile, now: Date): string {
  const result = encodeShareCode(buildSharePayload(stockpile, now));
  if (!result.ok) throw new Error(`encodeShareCode failed with errorCode "${result.errorCode}"`);
  return result.shareCode;
}
