import { createItem, createLot, FAMILY_OF_FOUR, TODAY } from '../../tests/factories';
import { computeSupplyMeters, findLimitingMeter } from './preparedness';

function computeWaterMeter(fields, household = FAMILY_OF_FOUR) {
  return computeSupplyMeters([createItem(fields)], household, TODAY).water;
}

test('returns 3 for shortfallDays when availableAmount is 48 and requiredAmount is 84', () => {
  expect(computeWaterMeter({ quantity: 24 })).toMatchObject({
    availableAmount: 48,
    requiredAmount: 84,
    percent: 57,
    shortfallDays: 3,
    coverageDays: 4,
  });
});

test('sums 90 × 0.7 L to exactly 63 L', () => {
  const meter = computeWaterMeter(
    { quantity: 90, unitAmount: 0.7 },
    { ...FAMILY_OF_FOUR, members: 3 },
  );
  expect(meter).toMatchObject({ availableAmount: 63, percent: 100, shortfallDays: 0 });
});

test('rounds percent down while the target is not met', () => {
  expect(computeWaterMeter({ quantity: 1, unitAmount: 83.999 })).toMatchObject({
    percent: 99,
    shortfallDays: 1,
  });
});

test('caps percent at 100 and does not cap coverageDays', () => {
  expect(computeWaterMeter({ quantity: 60 })).toMatchObject({ percent: 100, coverageDays: 10 });
});

test('counts lots that expire today or never, and reports expired lots separately', () => {
  const lots = [createLot(1, -1), createLot(2, 0), createLot(4, null)];
  expect(computeWaterMeter({ lots })).toMatchObject({ availableAmount: 12, expiredAmount: 2 });
});

test('derives the toilet requirement from toiletUsesPerPersonDay', () => {
  const household = { ...FAMILY_OF_FOUR, targetDays: 3, toiletUsesPerPersonDay: 7 };
  expect(computeSupplyMeters([], household, TODAY).toilet.requiredAmount).toBe(84);
});

test('findLimitingMeter returns the category that runs out first', () => {
  const items = ['water', 'staple', 'toilet'].map((category) =>
    createItem({ category, quantity: 30 }),
  );
  expect(findLimitingMeter(computeSupplyMeters(items, FAMILY_OF_FOUR, TODAY)).category).toBe(
    'toilet',
  );
});
