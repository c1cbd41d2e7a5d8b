import { screen, within } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/shared/colors';
import { createItem, FAMILY_OF_FOUR, getDateInDays } from '../factories';
import { listReminderTimes, readStoredItems } from '../phone';
import { renderApp, restartApp } from '../render-app';
import {
  addWaterItem,
  editItemField,
  enterWaterItem,
  fillField,
  getRow,
  markUsed,
  openTab,
  pressButton,
} from '../user-actions';

test('check 1: an added item has one uncolored row that expires in 3 years', async () => {
  await renderApp();

  await addWaterItem();

  expect(within(getRow('Water 2L')).getByText('Jan 8, 2030')).toBeOnTheScreen();
  expect(getRow('Water 2L').parent).toHaveStyle({ backgroundColor: LIGHT_COLORS.surface });
});

test('check 2: an expiry in 10 days makes the row orange', async () => {
  await renderApp({ items: [createItem()] });

  await editItemField('Water 2L', 'Expiry date', getDateInDays(10));

  expect(within(getRow('Water 2L')).getByText('10 days')).toBeOnTheScreen();
  expect(getRow('Water 2L').parent).toHaveStyle({
    backgroundColor: LIGHT_COLORS.statusExpiringContainer,
  });
});

test('check 3: an expired item has a red row and an expired entry after a restart', async () => {
  const phone = await renderApp({ items: [createItem()] });
  await editItemField('Water 2L', 'Expiry date', getDateInDays(-1));

  await restartApp(phone);

  expect(getRow('Water 2L').parent).toHaveStyle({
    backgroundColor: LIGHT_COLORS.statusExpiredContainer,
  });
  await openTab('Restock');
  expect(getRow('Water 2L')).toHaveAccessibleName('Water 2L, Expired, Buy 6 bottles');
});

test('check 4: an expiry in 45 days has reminders on days 15 and 45 at 09:00', async () => {
  const phone = await renderApp();

  await enterWaterItem();
  await fillField('Expiry date', getDateInDays(45));
  await pressButton('Save');

  expect(await listReminderTimes(phone)).toEqual([
    new Date(2027, 0, 8 + 15, 9),
    new Date(2027, 0, 8 + 45, 9),
  ]);
});

test('check 5: Used with 2 of 6 leaves 4 and a used entry for 2', async () => {
  await renderApp({ items: [createItem({ quantity: 6 })] });

  await markUsed('Water 2L', 2);

  expect(getRow('Water 2L')).toHaveTextContent(/4 bottles/);
  await openTab('Restock');
  expect(getRow('Water 2L')).toHaveAccessibleName('Water 2L, Used, Buy 2 bottles');
});

test('check 6: Bought updates the item, closes the entry and reschedules reminders', async () => {
  const items = [createItem({ quantity: 4, daysLeft: -1 })];
  const phone = await renderApp({ items, isStockCheckEnabled: false, path: '/restock' });

  await pressButton('Bought Water 2L');
  await fillField('New quantity, in total', '6');
  await pressButton('+1 year');
  await pressButton('Confirm');

  expect(readStoredItems(phone)[0].lots).toEqual([{ quantity: 6, expiry: '2028-01-08' }]);
  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  expect(await listReminderTimes(phone)).toEqual([
    new Date(2027, 11, 9, 9),
    new Date(2028, 0, 8, 9),
  ]);
});

test('checks 1 to 6 in order on one item end with 6 bottles and no entry', async () => {
  const phone = await renderApp();

  await addWaterItem();
  await editItemField('Water 2L', 'Expiry date', getDateInDays(10));
  await editItemField('Water 2L', 'Expiry date', getDateInDays(-1));
  await restartApp(phone);
  await editItemField('Water 2L', 'Expiry date', getDateInDays(45));
  await markUsed('Water 2L', 2);
  await openTab('Restock');
  expect(getRow('Water 2L')).toHaveAccessibleName('Water 2L, Used, Buy 2 bottles');
  await pressButton('Bought Water 2L');
  await pressButton('+1 year');
  await pressButton('Confirm');

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  expect(readStoredItems(phone)[0].lots).toEqual([
    { quantity: 4, expiry: getDateInDays(45) },
    { quantity: 2, expiry: '2028-01-08' },
  ]);
});

test('check 7: 48 L for 4 people and 7 days shows 57% and 3 days short', async () => {
  await renderApp({ items: [createItem({ quantity: 24 })], household: FAMILY_OF_FOUR });

  await openTab('Preparedness');

  expect(screen.getByRole('progressbar', { name: 'Water' })).toHaveAccessibilityValue({ now: 57 });
  expect(screen.getByText('57%')).toBeOnTheScreen();
  expect(screen.getByText('3 days short')).toBeOnTheScreen();
});

test('check 12: with notifications denied the banner shows and the list works', async () => {
  await renderApp({ settings: { permission: 'denied' } });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await addWaterItem();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(getRow('Water 2L')).toBeOnTheScreen();
});
