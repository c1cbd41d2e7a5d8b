import { createItem, TODAY } from '../../tests/factories';
import { listLocations } from './locations';
import { buildStockSections, EMPTY_STOCK_FILTER, filterItems, sortItems } from './stock-list';

test('sortItems orders by expiry, then name, then id', () => {
  const expectedItems = [
    createItem({ name: 'Zucchini', daysLeft: -1 }),
    createItem({ id: 'a', name: 'apples', daysLeft: 5 }),
    createItem({ id: 'b', name: 'apples', daysLeft: 5, quantity: 0 }),
    createItem({ name: 'Beans', daysLeft: 5 }),
    createItem({ name: 'Axe', daysLeft: null }),
  ];
  expect(sortItems([...expectedItems].reverse())).toEqual(expectedItems);
});

test.each([
  [-1, 'expired'],
  [0, 'expiring'],
  [30, 'expiring'],
  [31, 'later'],
  [null, 'later'],
])('daysLeft %s belongs to the section %s', (daysLeft, expectedUrgency) => {
  expect(buildStockSections([createItem({ daysLeft })], TODAY)[0].urgency).toBe(expectedUrgency);
});

describe('filterItems', () => {
  test.each([
    ['letter case', { name: 'Tuna' }, 'tUNA'],
    ['accents', { name: 'Crème brûlée' }, 'creme brulee'],
    ['character width', { name: 'ＡＡ電池' }, 'aa'],
    ['half-width katakana', { name: 'パックご飯' }, 'ﾊﾟｯｸ'],
    ['hiragana for katakana', { name: 'ツナ缶' }, 'つな'],
    ['spacing', { name: 'Juice 1 L' }, '1l'],
    ['note and location', { note: 'Top shelf', location: 'Garage' }, 'garage top'],
  ])('matches a query across %s', (_title, fields, query) => {
    const item = createItem(fields);
    expect(filterItems([createItem(), item], { ...EMPTY_STOCK_FILTER, query })).toEqual([item]);
  });

  test('requires both the category and the location', () => {
    const items = [
      createItem({ location: 'Car' }),
      createItem({ location: 'Shed' }),
      createItem({ location: 'Car', category: 'staple' }),
    ];
    expect(filterItems(items, { category: 'water', location: 'car', query: '' })).toEqual([
      items[0],
    ]);
  });
});

test('listLocations lists each location once, ignoring case and spacing', () => {
  const items = ['Hall closet', '', 'Car', 'hallcloset'].map((location) =>
    createItem({ location }),
  );
  expect(listLocations(items)).toEqual(['Car', 'Hall closet']);
});
