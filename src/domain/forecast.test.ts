import { createItem, createLot, FAMILY_OF_FOUR, TODAY } from '../../tests/factories';
import { buildForecast } from './forecast';

function buildWaterForecast(...lots) {
  const otherSupplies = ['staple', 'toilet'].map((category) =>
    createItem({ category, quantity: 999, daysLeft: null }),
  );
  return buildForecast([createItem({ lots }), ...otherSupplies], FAMILY_OF_FOUR, TODAY);
}

test('has points for today and the first day of the next 11 months', () => {
  const dates = buildWaterForecast(createLot(6, null)).points.map((point) => point.date);
  expect([dates.length, dates[0], dates[1], dates[11]]).toEqual([
    12,
    TODAY,
    '2027-02-01',
    '2027-12-01',
  ]);
});

test('lowers coverageDays from the month after a lot expires', () => {
  const { points } = buildWaterForecast(
    { quantity: 10, expiry: '2027-03-31' },
    createLot(14, null),
  );
  expect(points.map((point) => point.coverageDays)).toEqual([4, 4, 4, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
});

test('skips an expiry that does not lower the headline', () => {
  const { nextDrop } = buildWaterForecast(
    createLot(2, 5),
    { quantity: 10, expiry: '2027-03-31' },
    createLot(14, null),
  );
  expect(nextDrop).toEqual({ date: '2027-03-31', coverageDays: 2, limitingCategory: 'water' });
});

test.each([
  ['nothing expires', createLot(24, null)],
  ['the headline is already 0', createLot(1, 5)],
])('has no nextDrop when %s', (_title, lot) => {
  expect(buildWaterForecast(lot).nextDrop).toBeNull();
});
