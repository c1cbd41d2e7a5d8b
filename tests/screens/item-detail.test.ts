import { act, screen } from '@testing-library/react-native';
import { createItem } from '../factories';
import { advanceTime, renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

const path = '/item?itemId=water';

test.each([
  [{}, 'Water · 6 bottles × 2 L = 12 L'],
  [{ daysLeft: 45 }, 'Jan 23, 2027, 9:00'],
  [{ daysLeft: 10 }, 'Passed'],
  [{ daysLeft: null }, 'This item has no expiry date.'],
  [{ quantity: 0 }, 'They return when you restock.'],
  [{ location: 'Garage' }, 'Garage'],
  [{ note: 'Top shelf' }, 'Top shelf'],
])('an item with %j shows "%s"', async (fields, expectedText) => {
  await renderApp({ items: [createItem({ id: 'water', ...fields })], path });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an unknown itemId shows "Item not found"', async () => {
  await renderApp({ path });
  expect(screen.getByText('Item not found')).toBeOnTheScreen();
});

test('the restock row opens the Restock tab', async () => {
  await renderApp({ items: [createItem({ id: 'water', daysLeft: -1 })], path });
  await pressButton(/^On the restock list/);
  expect(screen.getByText('1 thing to buy')).toBeOnTheScreen();
});

test('"Add stock" refills a used-up item from today', async () => {
  await renderApp({
    items: [createItem({ id: 'water', quantity: 0, daysLeft: 9 })],
    usedQuantities: { water: 6 },
    path,
  });

  await pressButton('Add stock');
  await pressButton('+1 year');
  await pressButton('Save');

  expect(screen.getByText('Jan 8, 2028').parent).toHaveTextContent(/6 bottles/);
});

describe('a reminder tap', () => {
  const reminderId = 'reminder-2028-01-08';

  test.each([
    ['its one item', [createItem()], 'Water 2L'],
    ['the Stock tab for several items', [createItem(), createItem()], 'Stock'],
  ])('opens %s', async (_title, items, expectedHeading) => {
    const phone = await renderApp({ items, path: '/settings' });

    await act(() => phone.reminders.tapReminder(reminderId));
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('opens the Stock tab when its item is gone', async () => {
    const phone = await renderApp({ path: '/share' });
    await phone.reminders.schedule(reminderId, new Date(2028, 0, 8), 'Title', 'Body', 'deleted');

    await act(() => phone.reminders.tapReminder(reminderId));

    expect(screen.getByText('No stock yet')).toBeOnTheScreen();
  });

  test('leaves a draft open when the user declines to discard it', async () => {
    const phone = await renderApp({ items: [createItem()], path: '/item-editor' });
    await fillField('Name', 'Candles');
    phone.confirmationAnswer = false;

    await act(() => phone.reminders.tapReminder(reminderId));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Candles');
  });

  test('that launches the app opens its item after loading', async () => {
    const phone = await renderApp({ items: [createItem()] });
    await screen.unmount();

    phone.reminders.tapReminder(reminderId);
    await renderApp({ phone });

    expect(screen.getByRole('heading', { name: 'Water 2L' })).toBeOnTheScreen();
  });
});
