import { createItem, createLot, createStockpile, ENGLISH, NOW } from '../../../tests/factories';
import { planMerge } from '../../../tests/merge-utilities';
import { describeMergeRow } from './merge-row-text';

test.each([
  [{ quantity: 4 }, '6 → 4 bottles'],
  [{ unit: 'can' }, '6 bottles → 6 cans'],
  [{ daysLeft: null }, 'Jan 8, 2028 → No expiry'],
  [
    { lots: [createLot(4, 365), createLot(2, 366)] },
    'Jan 8, 2028 → 4 (Jan 8, 2028), 2 (Jan 9, 2028)',
  ],
  [{ name: 'Spring water' }, 'Name: Water 2L → Spring water'],
  [{ category: 'staple' }, 'Category: Water → Staple'],
  [{ unitAmount: 1.5 }, 'Amount each: 2\u00a0L → 1.5\u00a0L'],
  [{ location: 'Car' }, 'Location: none → Car'],
  [{ note: 'Top shelf' }, 'Note: none → Top shelf'],
])('an incoming change of %j reads "%s"', (fields, expectedDetail) => {
  const local = createStockpile([createItem({ id: 'water' })]);
  const incoming = createStockpile([
    createItem({ id: 'water', updatedAt: NOW.toISOString(), ...fields }),
  ]);

  expect(describeMergeRow(planMerge(local, incoming).rows[0], ENGLISH).details).toEqual([
    expectedDetail,
  ]);
});
