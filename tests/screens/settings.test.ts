import { fireEvent, screen } from '@testing-library/react-native';
import { createItem, createItems, FAMILY_OF_FOUR } from '../factories';
import { listReminderTimes, readStoredState } from '../phone';
import { advanceTime, changeSettings, renderApp } from '../render-app';
import { addWaterItem, fillField, getButton, pressButton, pressControl } from '../user-actions';

const path = '/settings';

describe('the household', () => {
  test('is stored and configured by a change', async () => {
    const phone = await renderApp({ path });
    await pressButton('Decrease Toilet uses');
    expect(readStoredState(phone).household).toMatchObject({
      toiletUsesPerPersonDay: 4,
      configured: true,
    });
  });

  test('keeps its size when a typed size is out of range', async () => {
    const phone = await renderApp({ household: FAMILY_OF_FOUR, path });

    await fireEvent(screen.getByLabelText('People'), 'focus');
    await fillField('People', '2');
    await fillField('People', '21');
    await advanceTime(0);

    expect(screen.getByText('Enter 1 to 20.')).toBeOnTheScreen();
    expect(readStoredState(phone).household.members).toBe(4);
  });
});

describe('the notification permission', () => {
  test('is neither requested nor reported at first launch', async () => {
    const phone = await renderApp({ settings: { permission: 'undetermined' } });
    expect(phone.settings.getState().permission).toBe('undetermined');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('is requested after the first save, and a grant schedules the reminders', async () => {
    const phone = await renderApp({ settings: { permission: 'undetermined' } });
    await addWaterItem();
    expect(await listReminderTimes(phone)).toContainEqual(new Date(2030, 0, 8, 9));
  });

  test('shows the banner after a refusal', async () => {
    await renderApp({ settings: { permission: 'undetermined', permissionAnswer: 'denied' } });
    await addWaterItem();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('is requested from its Settings row', async () => {
    await renderApp({ settings: { permission: 'undetermined' }, path });
    await pressButton(/^Notifications/);
    expect(getButton(/^Notifications/)).toHaveTextContent(/On$/);
  });

  test('leads to the system settings once it is denied', async () => {
    const phone = await renderApp({ settings: { permission: 'denied' } });
    await pressButton('Turn on');
    expect(phone.systemSettingsOpenCount).toBe(1);
  });

  test('is read again on return from the system settings', async () => {
    const phone = await renderApp({ settings: { permission: 'denied' } });
    await changeSettings(phone, { permission: 'granted' });
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

test('the stock check switch on Android removes its reminder', async () => {
  const phone = await renderApp({ items: [createItem()], settings: { platform: 'android' }, path });
  expect(await listReminderTimes(phone)).toHaveLength(3);

  await pressControl('switch', 'Stock check');

  expect(await listReminderTimes(phone)).toHaveLength(2);
});

test('the Android rows are absent on iOS', async () => {
  await renderApp({ settings: { platform: 'ios' }, path });
  expect(screen.queryByText(/^(Stock check|Keep reminders working)$/)).toBeNull();
});

test('the Premium row shows the status and the item count', async () => {
  await renderApp({ items: createItems(12), path });
  expect(getButton(/^Premium/)).toHaveTextContent(/12 of 20 items.*Free plan/);
});

test('"Print your list" prints the items', async () => {
  const phone = await renderApp({ items: [createItem()], path });
  await pressButton('Print your list');
  expect(phone.printedPages).toEqual([expect.stringContaining('Water 2L')]);
});

test.each([
  ['Privacy', "Your phone's backup"],
  ['Terms and licenses', 'Font license'],
])('the row "%s" opens a page with the section "%s"', async (rowName, expectedHeading) => {
  await renderApp({ path });
  await pressButton(rowName);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
