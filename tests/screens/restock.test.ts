import { screen } from '@testing-library/react-native';
import { createItem, createLot, FAMILY_OF_FOUR } from '../factories';
import { readStoredItems } from '../phone';
import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl } from '../user-actions';

const path = '/restock';
const usedWater = {
  items: [createItem({ id: 'water', quantity: 4, daysLeft: 90 })],
  usedQuantities: { water: 2 },
};

describe('the Bought sheet', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp({ ...usedWater, path });
    await pressButton('Bought Water 2L');
  });

  test('prefills the total of older and new units', () => {
    expect(screen.getByLabelText('New quantity, in total')).toHaveDisplayValue('6');
  });

  test('asks for a missing date', async () => {
    await pressButton('Confirm');
    expect(screen.getByText('Enter a date, or choose No expiry.')).toBeOnTheScreen();
  });

  test('gives a typed date to the new units only', async () => {
    await fillField('New expiry date', '06-2035');
    await pressButton('Confirm');
    expect(readStoredItems(phone)[0].lots).toEqual([
      createLot(4, 90),
      { quantity: 2, expiry: '2035-06-30' },
    ]);
  });

  test('dates all units when the switch is off', async () => {
    await pressButton('+1 year');
    await pressControl('switch', '4 older bottles keep their date');
    await pressButton('Confirm');
    expect(readStoredItems(phone)[0].lots).toEqual([createLot(6, 365)]);
  });

  test('warns before a low total replaces the stock', async () => {
    await pressButton('+1 year');
    await fillField('New quantity, in total', '2');
    expect(screen.getByText('This replaces the 4 you have')).toBeOnTheScreen();
    await pressButton('Replace stock');
    expect(readStoredItems(phone)[0].lots).toEqual([createLot(2, 365)]);
  });
});

describe('shortfall suggestions', () => {
  beforeEach(() =>
    renderApp({ items: [createItem({ quantity: 24 })], household: FAMILY_OF_FOUR, path }),
  );

  test('appear below "Nothing to buy"', () => {
    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
    expect(screen.getByText('About 18 bottles of Water 2L')).toBeOnTheScreen();
  });

  test.each([
    ['Add Water 2L', 1, /more water/],
    ['Add Toilet kit', 0, /more toilet uses/],
  ])(
    '"%s" prefills the editor with enough to meet the target',
    async (buttonName, lotIndex, shortfallText) => {
      await pressButton(buttonName);
      await fillField('Expiry date', '2030', lotIndex);
      await pressButton('Save');

      expect(screen.getByText('Also needed to reach 7 days')).toBeOnTheScreen();
      expect(screen.queryByText(shortfallText)).toBeNull();
    },
  );
});

test('the shopping list is shared as plain text', async () => {
  const phone = await renderApp({ ...usedWater, path });
  await pressButton('Share shopping list');
  expect(phone.sharedTexts).toEqual([
    'Shopping list for our emergency stock\n• Water 2L: 2 bottles',
  ]);
});
