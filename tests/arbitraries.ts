import * as fc from 'fast-check';
import { CATEGORIES, isSupplyCategory, UNITS } from '@/domain/item';
import { normalizeLots } from '@/domain/lots';
import { createItem, createLot, createStockpile } from './factories';

export const PROPERTY_SEED = Number(process.env.PROPERTY_SEED ?? 20_270_108);

// Few distinct names, dates and locations make matches by key and ties frequent.
const lotArbitrary = fc
  .tuple(fc.nat(9), fc.constantFrom(-2, 3, 40, null))
  .map(([quantity, daysLeft]) => createLot(quantity, daysLeft));

const nameArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom('Water', 'ＷＡＴＥＲ', '米 🍚') },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 39 }).map((text) => `x${text}`) },
);

export const itemFieldsArbitrary = fc
  .record({
    name: nameArbitrary,
    category: fc.oneof(fc.constant('water'), fc.constantFrom(...CATEGORIES)),
    unit: fc.constantFrom(...UNITS),
    unitAmount: fc.nat(9_999_000).map((thousandths) => thousandths / 1000),
    lots: fc.array(lotArbitrary, { minLength: 1, maxLength: 3 }).map(normalizeLots),
    location: fc.constantFrom('', 'Kitchen', 'kitchen', 'Car'),
    note: fc.constantFrom('', 'Top "shelf"\n\\'),
  })
  .map((fields) => ({
    ...fields,
    unitAmount: isSupplyCategory(fields.category) ? fields.unitAmount : 0,
  }));

const itemRecordArbitrary = fc.record({
  id: fc.nat(14).map((index) => `id-${index}`),
  fields: itemFieldsArbitrary,
  updatedAt: fc.constantFrom('2026-12-01T00:00:00.000Z', '2026-12-01T00:00:01.001Z'),
  usedQuantity: fc.nat(2),
});

export const stockpileArbitrary = fc
  .uniqueArray(itemRecordArbitrary, { selector: ({ id }) => id, maxLength: 8 })
  .map((records) =>
    createStockpile(
      records.map(({ id, fields, updatedAt }) => createItem({ ...fields, id, updatedAt })),
      Object.fromEntries(records.map(({ id, usedQuantity }) => [id, usedQuantity])),
    ),
  );
