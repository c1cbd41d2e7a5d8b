// The reference model stores one expiry string per unit, so it shares no lot logic with the app.

export const NO_EXPIRY = 'never';

export function expandLots(lots) {
  return lots.flatMap(({ quantity, expiry }) => Array(quantity).fill(expiry ?? NO_EXPIRY));
}

export function listExpiredUnits({ units }, today) {
  return units.filter((expiry) => expiry < today);
}

/** Replaces the units of `modelItem`. A dismissal lasts only while units that it covers remain. */
export function replaceUnits(modelItem, units) {
  const sortedUnits = [...units].sort();
  const dismissedExpiry =
    sortedUnits.findLast((expiry) => expiry <= modelItem.dismissedExpiry) ?? '';
  return { ...modelItem, units: sortedUnits, dismissedExpiry };
}

export function getExpectedEntry(modelItem, today) {
  const expiredCount = listExpiredUnits(modelItem, today).filter(
    (expiry) => expiry > modelItem.dismissedExpiry,
  ).length;
  const { usedQuantity } = modelItem;
  const quantityToBuy = usedQuantity + expiredCount;
  return quantityToBuy === 0
    ? null
    : { reason: expiredCount > 0 ? 'expired' : 'used', quantityToBuy, usedQuantity };
}
