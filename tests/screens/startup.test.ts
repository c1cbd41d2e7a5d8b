import { screen } from '@testing-library/react-native';
import { DEVICE_CALL_TIMEOUT_MS } from '@/store/background-task';
import { CORRUPT_STATE_KEY } from '@/store/load-state';
import { STATE_KEY } from '@/store/persistence';
import { SLOW_DELAY_MS } from '../../dev/fault-modes';
import { createItem } from '../factories';
import { createPhone, readStoredItems } from '../phone';
import {
  advanceTime,
  changeSettings,
  emitLifecycleEvent,
  renderApp,
  restartApp,
} from '../render-app';
import { addWaterItem, doubleTapButton, getRow, pressButton } from '../user-actions';

const TRUNCATED_STATE = '{"formatVersion":1,"stockpile":{"items":[{"na';

function createPhoneWithText(stateText, settings) {
  const phone = createPhone({ settings });
  phone.storedValues.set(STATE_KEY, stateText);
  return phone;
}

test.each([
  ['a failed read', '{}', 'failing', "Your list didn't open"],
  ['a read that never returns', '{}', 'hanging', "Your list didn't open"],
  ['truncated JSON', TRUNCATED_STATE, 'working', "Your list can't be read"],
  ['JSON that fails the schema', '{"formatVersion":1}', 'working', "Your list can't be read"],
  ['a newer format', '{"formatVersion":2}', 'working', 'Please update Nutshelf'],
])('%s shows its screen and writes nothing', async (_title, stateText, readMode, expectedTitle) => {
  const phone = await renderApp({ phone: createPhoneWithText(stateText, { readMode }) });

  await advanceTime(DEVICE_CALL_TIMEOUT_MS);
  await emitLifecycleEvent(phone, 'background');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect([[...phone.storedValues], phone.recoveryText]).toEqual([[[STATE_KEY, stateText]], null]);
});

test('a slow read shows no empty list before the items', async () => {
  await renderApp({ items: [createItem()], settings: { readMode: 'slow' } });
  expect(screen.queryByText('No stock yet')).toBeNull();

  await advanceTime(SLOW_DELAY_MS);

  expect(getRow('Water 2L')).toBeOnTheScreen();
});

test('a reset keeps the corrupt text under another key', async () => {
  const phone = await renderApp({ phone: createPhoneWithText(TRUNCATED_STATE) });

  await pressButton('Start with an empty list');

  expect(screen.getByText('No stock yet')).toBeOnTheScreen();
  expect(phone.storedValues.get(CORRUPT_STATE_KEY)).toBe(TRUNCATED_STATE);
});

test('a reset does not proceed when the corrupt text cannot be kept', async () => {
  await renderApp({ phone: createPhoneWithText(TRUNCATED_STATE, { writeMode: 'failing' }) });

  await pressButton('Start with an empty list');

  expect(screen.getByText(/^Nothing was changed/)).toBeOnTheScreen();
});

describe('the recovery copy', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp();
    await addWaterItem();
    await emitLifecycleEvent(phone, 'background');
  });

  test.each([
    ['missing', (storedValues) => storedValues.clear()],
    ['corrupt', (storedValues) => storedValues.set(STATE_KEY, TRUNCATED_STATE)],
  ])('restores a %s state', async (_title, injectStorageFault) => {
    const expectedItems = readStoredItems(phone);
    injectStorageFault(phone.storedValues);
    await restartApp(phone);

    await doubleTapButton('Restore this copy');

    expect(readStoredItems(phone)).toEqual(expectedItems);
  });

  test('is offered with its date and item count', async () => {
    phone.storedValues.clear();
    await restartApp(phone);

    expect(screen.getByText('Copy from Jan 8, 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  test('is not offered when it is truncated', async () => {
    phone.storedValues.clear();
    phone.recoveryText = phone.recoveryText.slice(0, -10);
    await restartApp(phone);

    expect(screen.getByText('No stock yet')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    await addWaterItem('Second');
    await changeSettings(phone, { writeMode: 'failing' });
    await emitLifecycleEvent(phone, 'background');

    expect(screen.getByText("Couldn't update the spare copy")).toBeOnTheScreen();
  });
});

test('an unknown link leads back to Stock', async () => {
  await renderApp({ path: '/no-such-page' });

  await pressButton('Go to Stock');

  expect(screen.getByText('No stock yet')).toBeOnTheScreen();
});
