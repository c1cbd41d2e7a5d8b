import {
  createContext,
  createItem,
  createLot,
  createStockpile,
  getDateInDays,
  NOW,
} from '../../tests/factories';
import { findOpenEntry, reconcileRestockEntries } from './restock';
import {
  deleteItem,
  dismissRestockEntry,
  editItem,
  recordPurchase,
  recordUsage,
} from './stockpile-changes';

const itemId = 'water';
const context = createContext();
const item = createItem({ id: itemId, quantity: 4, daysLeft: 10 });
const stockpile = createStockpile([item], { [itemId]: 2 });

function editQuantity(quantity) {
  return editItem(
    stockpile,
    { itemId, fields: { ...item, lots: [createLot(quantity, 10)] } },
    context,
  );
}

function getLotsAfterPurchase(initialStockpile, overrides) {
  const purchase = {
    itemId,
    totalQuantity: 6,
    expiry: getDateInDays(400),
    shouldKeepOlderLots: true,
    ...overrides,
  };
  return recordPurchase(initialStockpile, purchase, context).items[0].lots;
}

describe('recordUsage', () => {
  test('adds to the open entry', () => {
    const { restockEntries } = recordUsage(stockpile, { itemId, quantity: 1 }, context);
    expect(restockEntries).toEqual([
      { ...stockpile.restockEntries[0], quantityToBuy: 3, usedQuantity: 3 },
    ]);
  });

  test.each([0, 1.5, 5])('throws for quantity %d of 4', (quantity) => {
    expect(() => recordUsage(stockpile, { itemId, quantity }, context)).toThrow(
      `between 1 and 4, received ${quantity}`,
    );
  });

  test('sets updatedAt to now', () => {
    expect(recordUsage(stockpile, { itemId, quantity: 1 }, context).items[0].updatedAt).toBe(
      NOW.toISOString(),
    );
  });

  test('adds 1 ms to updatedAt when the clock is behind it', () => {
    const { items } = recordUsage(stockpile, { itemId, quantity: 1 }, createContext(-100));
    expect(items[0].updatedAt).toBe('2026-12-01T12:00:00.001Z');
  });
});

describe('editItem', () => {
  test('lowers usedQuantity by the added quantity', () => {
    expect(findOpenEntry(editQuantity(5), itemId).quantityToBuy).toBe(1);
  });

  test('keeps usedQuantity when the quantity is lowered', () => {
    expect(findOpenEntry(editQuantity(1), itemId).quantityToBuy).toBe(2);
  });

  test('marks a fully replaced entry done with its last quantityToBuy', () => {
    expect(editQuantity(9).restockEntries).toMatchObject([{ state: 'done', quantityToBuy: 2 }]);
  });

  test('keeps updatedAt when no field changes', () => {
    expect(editQuantity(4).items[0].updatedAt).toBe(item.updatedAt);
  });
});

describe('recordPurchase', () => {
  test('keeps the older units in their own lot', () => {
    expect(getLotsAfterPurchase(stockpile)).toEqual([createLot(4, 10), createLot(2, 400)]);
  });

  test('sets the whole item when shouldKeepOlderLots is false', () => {
    expect(getLotsAfterPurchase(stockpile, { shouldKeepOlderLots: false })).toEqual([
      createLot(6, 400),
    ]);
  });

  test('sets the whole item when totalQuantity equals the older units', () => {
    expect(getLotsAfterPurchase(stockpile, { totalQuantity: 4 })).toEqual([createLot(4, 400)]);
  });

  test('drops expired lots', () => {
    const partlyExpired = createStockpile([{ ...item, lots: [createLot(5, -1), createLot(1, 0)] }]);
    expect(getLotsAfterPurchase(partlyExpired)).toEqual([createLot(1, 0), createLot(5, 400)]);
  });
});

describe('dismissRestockEntry', () => {
  test('adds 1 ms to updatedAt for a used entry', () => {
    expect(dismissRestockEntry(stockpile, itemId, context).items[0].updatedAt).toBe(
      '2026-12-01T12:00:00.001Z',
    );
  });

  test('keeps updatedAt for an entry without used units', () => {
    const expired = createStockpile([{ ...item, lots: [createLot(4, -1)] }]);
    expect(dismissRestockEntry(expired, itemId, context).items[0].updatedAt).toBe(item.updatedAt);
  });
});

describe('deleteItem', () => {
  test('removes the entries of the item', () => {
    expect(deleteItem(stockpile, itemId, context).restockEntries).toEqual([]);
  });

  test('records the id and aliasIds among the latest 500', () => {
    const deletedItemIds = Array.from({ length: 500 }, (_, index) => `deleted-${index}`);
    const aliased = { ...createStockpile([{ ...item, aliasIds: ['alias'] }]), deletedItemIds };
    expect(deleteItem(aliased, itemId, context).deletedItemIds).toEqual([
      ...deletedItemIds.slice(2),
      'alias',
      itemId,
    ]);
  });
});

test('reconcileRestockEntries leaves items unchanged when they expire', () => {
  expect(reconcileRestockEntries(stockpile, createContext(11)).items).toEqual([item]);
});
