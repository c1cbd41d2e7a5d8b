import { createLot } from '../../tests/factories';
import { lotsSchema, normalizeLots, takeUnits } from './lots';

describe('normalizeLots', () => {
  test('sorts by expiry, with no expiry last', () => {
    expect(normalizeLots([createLot(1, null), createLot(2, 9), createLot(3, 5)])).toEqual([
      createLot(3, 5),
      createLot(2, 9),
      createLot(1, null),
    ]);
  });

  test('joins lots with equal dates', () => {
    expect(normalizeLots([createLot(2, 5), createLot(3, 5)])).toEqual([createLot(5, 5)]);
  });

  test('drops empty lots', () => {
    expect(normalizeLots([createLot(2, 5), createLot(0, 9)])).toEqual([createLot(2, 5)]);
  });
});

describe('takeUnits', () => {
  const lots = [createLot(2, 5), createLot(4, 9)];

  test('takes from the earliest lot first', () => {
    expect(takeUnits(lots, 3)).toEqual({
      takenLots: [createLot(2, 5), createLot(1, 9)],
      remainingLots: [createLot(3, 9)],
    });
  });

  test('keeps the latest date when every unit is taken', () => {
    expect(takeUnits(lots, 6).remainingLots).toEqual([createLot(0, 9)]);
  });
});

test.each([
  ['no lot', []],
  ['descending dates', [createLot(1, 9), createLot(1, 5)]],
  ['a repeated date', [createLot(1, 5), createLot(1, 5)]],
  ['an empty lot beside another', [createLot(0, 5), createLot(1, 9)]],
  ['a total above 9999', [createLot(9999, 5), createLot(1, 9)]],
])('lotsSchema rejects %s', (_title, lots) => {
  expect(lotsSchema.safeParse(lots).success).toBe(false);
});
