import { screen } from '@testing-library/react-native';
import { createItem, createLot } from '../factories';
import { readStoredItems } from '../phone';
import { renderApp } from '../render-app';
import { fillField, getButton, pressButton } from '../user-actions';

let phone;
beforeEach(async () => {
  phone = await renderApp({ items: [createItem()], path: '/item-editor' });
});

test('typing narrows the suggestions', async () => {
  await fillField('Name', 'MACK');

  expect(getButton('Canned mackerel')).toBeOnTheScreen();
  expect(screen.queryByText('Toilet kit')).toBeNull();
});

test('a preset that duplicates an item is not suggested before typing', () => {
  expect(screen.queryByText('Water 2 L')).toBeNull();
});

test('a preset leaves the date empty', async () => {
  await pressButton('Toilet kit');

  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('');
});

test('a preset and its shelf life fill every required field', async () => {
  await pressButton('Toilet kit');
  await pressButton('Typical shelf life: 10 years');
  await pressButton('Save');

  expect(readStoredItems(phone)[1]).toMatchObject({
    name: 'Toilet kit',
    category: 'toilet',
    unit: 'piece',
    unitAmount: 1,
    lots: [{ quantity: 50, expiry: '2037-01-08' }],
  });
});

test('an existing item gets another lot', async () => {
  await pressButton('Add to Water 2L');
  await fillField('Expiry date', '2030', 1);
  await pressButton('Save');

  expect(readStoredItems(phone)).toMatchObject([
    { lots: [createLot(6, 365), { quantity: 1, expiry: '2030-12-31' }] },
  ]);
});

test('closing after choosing a suggestion requests confirmation', async () => {
  await pressButton('Toilet kit');
  await pressButton('Close');

  expect(phone.confirmationRequests).toMatchObject([{ title: 'Discard your changes?' }]);
});

test('the name of a selected existing item is read-only', async () => {
  await pressButton('Add to Water 2L');

  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});

test('deselecting an existing item starts a new item', async () => {
  await pressButton('Add to Water 2L');
  await pressButton('Choose another item');

  expect(screen.getByRole('heading', { name: 'Add item' })).toBeOnTheScreen();
});

test('a preset keeps a quantity that the user typed', async () => {
  await fillField('Quantity', '40');
  await pressButton('Pack rice');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
});

test('a synonym finds its preset', async () => {
  await fillField('Name', 'torch');

  expect(getButton('Flashlight')).toBeOnTheScreen();
});
