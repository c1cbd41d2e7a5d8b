import { createItem, createStockpile, FAMILY_OF_FOUR, TODAY } from '../../tests/factories';
import { computeSupplyMeters } from './preparedness';
import { computeShortfalls } from './shortfall';

function findWaterShortfall(items, usedQuantities) {
  const meters = computeSupplyMeters(items, FAMILY_OF_FOUR, TODAY);
  return computeShortfalls(createStockpile(items, usedQuantities), meters).find(
    ({ category }) => category === 'water',
  );
}

test('subtracts what the open entries will add', () => {
  expect(
    findWaterShortfall([createItem({ id: 'water', quantity: 24 })], { water: 2 }),
  ).toMatchObject({ missingAmount: 32, quantity: 16 });
});

test('rounds up to whole units of the product with the largest amount', () => {
  const item = createItem({ quantity: 2, unitAmount: 10 });
  expect(findWaterShortfall([createItem({ quantity: 6 }), item])).toMatchObject({
    missingAmount: 52,
    item,
    quantity: 6,
  });
});

test('uses the starter preset when the category has no item', () => {
  expect(findWaterShortfall([])).toMatchObject({ item: null, quantity: 42 });
});

test('omits a category whose target is met', () => {
  expect(findWaterShortfall([createItem({ quantity: 42 })])).toBeUndefined();
});
