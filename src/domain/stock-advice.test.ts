import { createItem, createLot, getDateInDays, TODAY } from '../../tests/factories';
import { getStockAdvice } from './stock-advice';

test.each([
  [[-3, 30, 99], 'useNext'],
  [[-3, 31], 'expired'],
  [[31, null], 'allInDate'],
  [[null], 'nothingExpires'],
])('items with daysLeft %j give the advice %s', (daysLeftValues, expectedKind) => {
  const items = daysLeftValues.map((daysLeft) => createItem({ daysLeft }));
  expect(getStockAdvice(items, TODAY).kind).toBe(expectedKind);
});

test('ignores the date of a used-up item', () => {
  expect(getStockAdvice([createItem({ quantity: 0, daysLeft: 3 })], TODAY).kind).toBe('allUsedUp');
});

test('names the unexpired lot of a partly expired item', () => {
  const item = createItem({ lots: [createLot(1, -3), createLot(1, 4)] });
  expect(getStockAdvice([item], TODAY)).toEqual({
    kind: 'useNext',
    item,
    expiry: getDateInDays(4),
  });
});
