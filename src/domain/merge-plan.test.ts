import * as fc from 'fast-check';
import { PROPERTY_SEED, stockpileArbitrary } from '../../tests/arbitraries';
import { createContext, createItem, createStockpile } from '../../tests/factories';
import {
  listSharedContent,
  mergeStockpiles,
  buildTestMergePlan,
} from '../../tests/merge-utilities';
import { findOpenEntry } from './restock';
import { dismissRestockEntry } from './stockpile-changes';

const LATER_TIMESTAMP = '2027-01-01T00:00:00.000Z';

function createList(...itemOverrides) {
  return createStockpile(itemOverrides.map(createItem));
}

function listMatchedIds(local, incoming) {
  return buildTestMergePlan(local, incoming).rows.map((row) => row.local?.id);
}

describe('matching', () => {
  test.each([
    ['the same id', {}, { id: 'local', name: 'Renamed', daysLeft: 9 }],
    ['an alias', { aliasIds: ['incoming'] }, { name: 'Renamed' }],
    ['a name in another case, width and spacing', {}, { name: 'ｗａｔｅｒ2 l' }],
    ['the same location and another note', { location: 'Car', note: 'x' }, { location: 'CAR' }],
    ['a local location only', { location: 'Car' }, {}],
    ['an incoming location only', {}, { location: 'Car' }],
  ])('matches items with %s', (_title, localFields, incomingFields) => {
    expect(
      listMatchedIds(
        createList({ id: 'local', ...localFields }),
        createList({ id: 'incoming', ...incomingFields }),
      ),
    ).toEqual(['local']);
  });

  test.each([{ location: 'Shed' }, { daysLeft: 9 }, { category: 'staple' }])(
    'does not match an item with %j',
    (fields) => {
      expect(listMatchedIds(createList({ location: 'Car' }), createList(fields))).toEqual([
        undefined,
      ]);
    },
  );

  test('prefers the item with the same note', () => {
    expect(
      listMatchedIds(createList({ id: 'a' }, { id: 'b', note: 'x' }), createList({ note: 'x' })),
    ).toEqual(['b']);
  });

  test('matches each local item once, by id before key', () => {
    expect(listMatchedIds(createList({ id: 'b' }), createList({ id: 'a' }, { id: 'b' }))).toEqual([
      undefined,
      'b',
    ]);
  });
});

describe('applyMergePlan', () => {
  const usedWater = createStockpile([createItem({ id: 'water', quantity: 4 })], { water: 2 });
  const boughtWater = createList({ id: 'water', updatedAt: LATER_TIMESTAMP });

  test('moves an item matched by key, and its entry, to the incoming id', () => {
    const merged = mergeStockpiles(
      usedWater,
      createList({ id: 'incoming', updatedAt: '2026-01-01T00:00:00.000Z' }),
    );
    expect(merged).toMatchObject({
      items: [{ id: 'incoming', aliasIds: ['water'] }],
      restockEntries: [{ itemId: 'incoming', state: 'open' }],
    });
  });

  test('keeps the local item when it is newer', () => {
    expect(mergeStockpiles(boughtWater, usedWater)).toEqual(boughtWater);
  });

  test('opens an entry for units that the other phone used', () => {
    expect(findOpenEntry(mergeStockpiles(createList(), usedWater), 'water').quantityToBuy).toBe(2);
  });

  test.each([
    ['bought', boughtWater],
    ['dismissed', dismissRestockEntry(usedWater, 'water', createContext())],
  ])('closes an entry that the other phone %s', (_title, incoming) => {
    expect(buildTestMergePlan(usedWater, incoming).rows[0].closesRestockEntry).toBe(true);
    expect(findOpenEntry(mergeStockpiles(usedWater, incoming), 'water')).toBeUndefined();
  });

  test('skips the rows in excludedIds', () => {
    const incoming = createStockpile([
      ...boughtWater.items,
      createItem({ id: 'rice', name: 'Rice' }),
    ]);
    expect(mergeStockpiles(usedWater, incoming, ['water', 'rice'])).toEqual(usedWater);
  });

  test('removes an imported id from deletedItemIds', () => {
    const local = { ...createList(), deletedItemIds: ['water', 'other'] };
    expect(mergeStockpiles(local, boughtWater).deletedItemIds).toEqual(['other']);
  });
});

describe('properties', () => {
  function checkStockpilePairs(predicate) {
    return fc.assert(fc.property(stockpileArbitrary, stockpileArbitrary, predicate), {
      seed: PROPERTY_SEED,
      numRuns: 300,
    });
  }

  test('an import into an empty list keeps every item', () =>
    checkStockpilePairs((incoming) => {
      expect(listSharedContent(mergeStockpiles(createList(), incoming))).toEqual(
        listSharedContent(incoming),
      );
    }));

  test('an import deletes no item', () =>
    checkStockpilePairs((local, incoming) => {
      const knownIds = mergeStockpiles(local, incoming).items.flatMap((item) => [
        item.id,
        ...item.aliasIds,
      ]);
      expect(knownIds).toEqual(expect.arrayContaining(local.items.map((item) => item.id)));
    }));

  test('a repeated import changes nothing', () =>
    checkStockpilePairs((local, incoming) => {
      const merged = mergeStockpiles(local, incoming);
      expect(mergeStockpiles(merged, incoming)).toEqual(merged);
    }));

  test('the plan is independent of the payload order', () =>
    checkStockpilePairs((local, incoming) => {
      const reversed = { ...incoming, items: [...incoming.items].reverse() };
      expect(buildTestMergePlan(local, reversed)).toEqual(buildTestMergePlan(local, incoming));
    }));

  test('two phones agree after one round trip', () =>
    checkStockpilePairs((first, second) => {
      const mergedSecond = mergeStockpiles(second, first);
      expect(listSharedContent(mergeStockpiles(first, mergedSecond))).toEqual(
        listSharedContent(mergedSecond),
      );
    }));
});
