// The fixtures hold data that users have. Never edit them: a format change needs a migration.
import { readFileSync } from 'node:fs';
import { buildRestockList } from '@/domain/restock';
import { decodeShareCode } from '@/domain/share-code';
import { toSharedItem } from '@/domain/share-payload';
import { loadState } from '@/store/load-state';
import { createPhone } from '../phone';

const stateText = readFileSync('tests/fixtures/state-format-1.json', 'utf8');
const shareCode = readFileSync('tests/fixtures/share-code-format-1.txt', 'utf8');

const EXPECTED_ITEMS = [
  {
    name: 'Water 2 L',
    category: 'water',
    unit: 'bottle',
    unitAmount: 2,
    lots: [
      { quantity: 10, expiry: '2027-03-31' },
      { quantity: 14, expiry: '2029-06-30' },
    ],
    location: 'Hall closet',
    note: 'Behind the "coats"\nCrème 🐟',
  },
  {
    name: 'カップ麺',
    category: 'staple',
    unit: 'cup',
    unitAmount: 0.75,
    lots: [{ quantity: 4, expiry: '2027-01-05' }],
  },
  { name: 'Flashlight', category: 'other', unit: 'piece', lots: [{ quantity: 2, expiry: null }] },
  {
    name: 'Canned tuna',
    category: 'side',
    unit: 'can',
    lots: [{ quantity: 0, expiry: '2027-11-30' }],
  },
];

async function loadFormat1State() {
  const phone = createPhone();
  phone.storedValues.set('nutshelf.state', stateText);
  return (await loadState(phone.services)).state;
}

describe('storage format 1', () => {
  test('opens with every stored field', async () => {
    expect(await loadFormat1State()).toMatchObject({
      ...JSON.parse(stateText),
      formatVersion: expect.any(Number),
    });
  });

  test('opens with its items', async () => {
    expect((await loadFormat1State()).stockpile.items).toMatchObject(EXPECTED_ITEMS);
  });

  test('opens with its restock list', async () => {
    const rows = buildRestockList((await loadFormat1State()).stockpile);
    expect(rows.map(({ item, entry }) => `${item.name}: ${entry.quantityToBuy}`)).toEqual([
      'Water 2 L: 2',
      'Canned tuna: 12',
    ]);
  });

  test('opens as a recovery copy', async () => {
    const phone = createPhone();
    phone.recoveryText = `{"savedAt":"2027-01-08T12:00:00.000Z","state":${stateText}}`;
    expect((await loadState(phone.services)).recoveryCopy.state).toEqual(await loadFormat1State());
  });
});

describe('share code version 1', () => {
  const sharedItems = decodeShareCode(shareCode).payload.items.map(toSharedItem);

  test('decodes to its items', () => {
    expect(sharedItems).toMatchObject(EXPECTED_ITEMS);
  });

  test('decodes to its used quantities', () => {
    expect(sharedItems.map((item) => item.usedQuantity)).toEqual([2, 0, 0, 12]);
  });
});
