import { applyMergePlan, buildMergePlan } from '@/domain/merge-plan';
import { buildSharePayload } from '@/domain/share-payload';
import { createContext, NOW, TODAY } from './factories';

export function buildTestMergePlan(local, incoming) {
  return buildMergePlan(local, buildSharePayload(incoming, NOW), TODAY);
}

export function mergeStockpiles(local, incoming, excludedIds = []) {
  return applyMergePlan(
    { mergePlan: buildTestMergePlan(local, incoming), excludedIds: new Set(excludedIds) },
    createContext(),
  );
}

/** The shared content of each item without its id, in a canonical order. */
export function listSharedContent(stockpile) {
  return buildSharePayload(stockpile, NOW)
    .items.map((item) => JSON.stringify({ ...item, id: undefined }))
    .sort();
}
