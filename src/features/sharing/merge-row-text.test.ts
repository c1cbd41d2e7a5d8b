import { createItem, createLot, createStockpile, ENGLISH, NOW } from '../../../tests/factories';
import { buildTestMergePlan } from '../../../tests/merge-utilities';
import { describeMergeRow } from './merge-row-text';

function describeChange(fields) {
  const local = createStockpile([createItem({ id: 'water' })]);
  const incoming = createStockpile([
    createItem({ id: 'water', updatedAt: NOW.toISOString(), ...fields }),
  ]);
  return describeMergeRow(buildTestMergePlan(local, incoming).rows[0], ENGLISH).details;
}

test.each([
  [{ quantity: 4 }, '6 → 4 bottles'],
  [{ unit: 'can' }, '6 bottles → 6 cans'],
  [{ daysLeft: null }, 'Jan 8, 2028 → No expiry'],
  [{ name: 'Spring water' }, 'Name: Water 2L → Spring water'],
  [{ category: 'staple' }, 'Category: Water → Staple'],
  [{ unitAmount: 1.5 }, 'Amount each: 2\u00a0L → 1.5\u00a0L'],
  [{ location: 'Car' }, 'Location: none → Car'],
  [{ note: 'Top shelf' }, 'Note: none → Top shelf'],
])('an incoming change of %j reads "%s"', (fields, expectedDetail) => {
  expect(describeChange(fields)).toEqual([expectedDetail]);
});

test('an added lot lists the total and only the date that differs', () => {
  expect(describeChange({ lots: [createLot(6, 365), createLot(2, 366)] })).toEqual([
    '6 → 8 bottles',
    'Jan 9, 2028: 0 → 2',
  ]);
});
