import { createItem, createLot } from '../factories';
import { readStoredItems } from '../phone';
import { renderApp } from '../render-app';
import { openTab, pressButton, selectOption } from '../user-actions';

test('first launch to first saved item takes 3 taps', async () => {
  const phone = await renderApp();

  await pressButton('Water 2 L');
  await pressButton('Typical shelf life: 2 years');
  await pressButton('Save');

  expect(readStoredItems(phone)).toMatchObject([{ name: 'Water 2 L' }]);
});

test('adding a preset item takes 4 taps', async () => {
  const phone = await renderApp({ items: [createItem()] });

  await pressButton('Add item');
  await pressButton('Pack rice');
  await pressButton('Typical shelf life: 10 months');
  await pressButton('Save');

  expect(readStoredItems(phone)[1].name).toBe('Pack rice');
});

test('using 2 of 6 takes 3 taps', async () => {
  const phone = await renderApp({ items: [createItem()] });

  await pressButton('Mark Water 2L as used');
  await selectOption('2');
  await pressButton('Mark 2 as used');

  expect(readStoredItems(phone)[0].lots[0].quantity).toBe(4);
});

test('using up an item and restocking it takes 6 taps', async () => {
  const phone = await renderApp({ items: [createItem({ daysLeft: 5 })] });

  await pressButton('Mark Water 2L as used');
  await pressButton('Mark 6 as used');
  await openTab('Restock');
  await pressButton('Bought Water 2L');
  await pressButton('+1 year');
  await pressButton('Confirm');

  expect(readStoredItems(phone)[0].lots).toEqual([createLot(6, 365)]);
});
