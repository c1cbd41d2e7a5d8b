import { screen } from '@testing-library/react-native';
import { createItem, createLot } from '../factories';
import { readStoredItems } from '../phone';
import { renderApp } from '../render-app';
import {
  enterWaterItem,
  fillField,
  markUsed,
  openEditor,
  pressButton,
  selectOption,
} from '../user-actions';

describe('a new item', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp();
    await enterWaterItem();
    await fillField('Expiry date', '2029.03');
  });

  test.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'x'.repeat(41), 'Keep the name to 40 characters.'],
    ['Quantity', '1,5', /^Enter a whole number/],
    ['Litres per bottle', '', 'Enter a number, like 2 or 0.5.'],
    ['Litres per bottle', '0.1234', 'Use up to 3 decimal places.'],
    ['Expiry date', '', 'Enter a date, or choose No expiry.'],
    ['Expiry date', '03/04', /^That could be more than one date/],
    ['Note (optional)', 'x'.repeat(201), 'Keep the note to 200 characters.'],
  ])(
    'with an invalid %s shows the cause and keeps the draft (case %#)',
    async (label, text, expectedMessage) => {
      await fillField(label, text);
      await pressButton('Save');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveProp('value', text);
      expect(readStoredItems(phone)).toEqual([]);
    },
  );

  test('normalizes whitespace, digit width and the decimal comma', async () => {
    await fillField('Name', ' Spring \n water ');
    await fillField('Quantity', '１２');
    await fillField('Litres per bottle', '0,5');
    await pressButton('Save');

    expect(readStoredItems(phone)).toMatchObject([
      { name: 'Spring water', unitAmount: 0.5, lots: [{ quantity: 12, expiry: '2029-03-31' }] },
    ]);
  });

  test('shows a typed date in the long format', async () => {
    await fillField('Expiry date', '3/29');
    expect(screen.getByText('March 31, 2029')).toBeOnTheScreen();
  });

  test('adds years to the entered date', async () => {
    await pressButton('+5 years');
    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('Mar 31, 2034');
  });

  test('warns about a past date', async () => {
    await fillField('Expiry date', '2026.12');
    expect(screen.getByText('December 31, 2026 · Already expired')).toBeOnTheScreen();
  });

  test('stores "No expiry" as null', async () => {
    await pressButton('No expiry');
    await pressButton('Save');
    expect(readStoredItems(phone)[0].lots).toEqual([createLot(6, null)]);
  });

  test('takes the default unit and no unitAmount in a category without a meter', async () => {
    await selectOption('Side dish');
    await pressButton('Save');
    expect(readStoredItems(phone)).toMatchObject([{ unit: 'can', unitAmount: 0 }]);
  });

  test('keeps a chosen unit when the category changes', async () => {
    await pressButton('Unit: Bottles');
    await selectOption('Boxes');
    await selectOption('Side dish');
    await pressButton('Save');
    expect(readStoredItems(phone)[0].unit).toBe('box');
  });

  test('sorts its lots on saving', async () => {
    await pressButton('Add another date');
    await fillField('Expiry date', '2028', 1);
    await pressButton('Save');
    expect(readStoredItems(phone)[0].lots.map((lot) => lot.expiry)).toEqual([
      '2028-12-31',
      '2029-03-31',
    ]);
  });

  test('rejects lots that total more than 9999', async () => {
    await pressButton('Add another date');
    await fillField('Quantity', '9999', 1);
    await fillField('Expiry date', '2028', 1);
    await pressButton('Save');
    expect(screen.getByText('All dates together can hold up to 9999.')).toBeOnTheScreen();
  });

  test('"Save and add next" starts an empty draft with the same location', async () => {
    await pressButton('New location');
    await fillField('New location', 'Garage');
    await pressButton('Save and add next');

    expect(readStoredItems(phone)).toMatchObject([{ location: 'Garage' }]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Garage' })).toBeChecked();
  });

  test('Save closes the blank draft after "Save and add next"', async () => {
    await pressButton('Save and add next');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
  });

  test('does not reuse litres as meals', async () => {
    await selectOption('Staple');
    expect(screen.getByLabelText('Meals per pack')).toHaveDisplayValue('');
  });

  test('stays open when the user declines to discard it', async () => {
    phone.confirmationAnswer = false;
    await pressButton('Close');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water 2L');
  });

  test('closes unsaved when the user discards it', async () => {
    await pressButton('Close');
    expect(screen.getByText('No stock yet')).toBeOnTheScreen();
  });
});

describe('an existing item', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp({
      items: [createItem({ lots: [createLot(2, 10), createLot(4, 90)] })],
    });
    await openEditor('Water 2L');
  });

  test('closes without confirmation when it is unchanged', async () => {
    await pressButton('Close');
    expect(phone.confirmationRequests).toEqual([]);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('loses only the removed lot', async () => {
    await pressButton('Remove date 1');
    await pressButton('Save');
    expect(readStoredItems(phone)[0].lots).toEqual([createLot(4, 90)]);
  });

  test('is deleted after confirmation', async () => {
    await pressButton('Delete');
    expect(screen.getByText('No stock yet')).toBeOnTheScreen();
  });

  test('is kept when the user declines to delete it', async () => {
    phone.confirmationAnswer = false;
    await pressButton('Delete');
    expect(readStoredItems(phone)).toHaveLength(1);
  });
});

test('opening the editor ends the Undo of an earlier change', async () => {
  await renderApp({ items: [createItem()] });
  await markUsed('Water 2L', 2);

  await openEditor('Water 2L');

  expect(screen.queryByText('Undo')).toBeNull();
});
