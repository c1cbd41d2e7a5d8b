import { screen } from '@testing-library/react-native';
import { DEVICE_CALL_TIMEOUT_MS } from '@/store/background-task';
import { SLOW_DELAY_MS } from '../../dev/fault-modes';
import { ACTIVE_ENTITLEMENT, createItem, createStoredState } from '../factories';
import { listReminderTimes, readStoredItems } from '../phone';
import { advanceTime, changeSettings, renderApp } from '../render-app';
import { addWaterItem, enterWaterItem, fillField, markUsed, pressButton } from '../user-actions';

const USED_NOTICE = 'Water 2L: 2 bottles used';

async function markUsedWithWriteMode(writeMode) {
  const phone = await renderApp({ items: [createItem({ quantity: 6 })] });
  await changeSettings(phone, { writeMode });
  await markUsed('Water 2L', 2);
  return phone;
}

function readStoredQuantity(phone) {
  return readStoredItems(phone)[0].lots[0].quantity;
}

describe.each(['failing', 'hanging'])('a %s write', (writeMode) => {
  let phone;
  beforeEach(async () => {
    phone = await markUsedWithWriteMode(writeMode);
    await advanceTime(writeMode === 'hanging' ? DEVICE_CALL_TIMEOUT_MS : 0);
  });

  test('shows the banner and does not report the change', () => {
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(phone.announcements).not.toContain(USED_NOTICE);
  });

  test('is repeated by Retry', async () => {
    await changeSettings(phone, { writeMode: 'working' });
    await pressButton('Retry');

    expect(readStoredQuantity(phone)).toBe(4);
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });
});

describe('a slow write', () => {
  test('reports the change only after it is stored', async () => {
    await markUsedWithWriteMode('slow');
    expect(screen.queryByText(USED_NOTICE)).toBeNull();

    await advanceTime(SLOW_DELAY_MS);

    expect(screen.getByText(USED_NOTICE)).toBeOnTheScreen();
  });

  test('does not overwrite a later change', async () => {
    const phone = await markUsedWithWriteMode('slow');
    await changeSettings(phone, { writeMode: 'working' });
    await markUsed('Water 2L', 1);

    await advanceTime(SLOW_DELAY_MS);

    expect(readStoredQuantity(phone)).toBe(3);
  });
});

describe.each(['failing', 'hanging'])('a %s reminder call', (reminderMode) => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp();
    await changeSettings(phone, { reminderMode });
    await addWaterItem();
    await advanceTime(DEVICE_CALL_TIMEOUT_MS);
  });

  test('is reported and does not block saving', () => {
    expect(readStoredItems(phone)).toHaveLength(1);
    expect(screen.getByText("Couldn't set your reminders")).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    await changeSettings(phone, { reminderMode: 'working' });
    await pressButton('Retry');

    expect(await listReminderTimes(phone)).toContainEqual(new Date(2030, 0, 8, 9));
  });
});

test('a change that takes the state above 1.5 MB of UTF-8 is refused and keeps the draft', async () => {
  const note = '水'.repeat(200);
  const countBytes = (value) => Buffer.byteLength(JSON.stringify(value));
  const freeByteCount =
    1_500_000 - countBytes(createStoredState({ entitlement: ACTIVE_ENTITLEMENT }));
  const itemCount = Math.floor(freeByteCount / (countBytes(createItem({ note })) + 1));
  const items = Array.from({ length: itemCount }, () => createItem({ note }));
  const phone = await renderApp({ items, entitlement: ACTIVE_ENTITLEMENT });

  await enterWaterItem('One too many');
  await fillField('Note (optional)', note);
  await pressButton('+1 year');
  await pressButton('Save');

  expect(screen.getByText(/^Your list is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('One too many');
  expect(readStoredItems(phone)).toHaveLength(itemCount);
});
