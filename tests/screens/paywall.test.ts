import { act, screen } from '@testing-library/react-native';
import { SLOW_DELAY_MS } from '../../dev/fault-modes';
import { ACTIVE_ENTITLEMENT, createItems } from '../factories';
import { readStoredItems, readStoredState } from '../phone';
import { advanceTime, changeSettings, renderApp } from '../render-app';
import {
  addWaterItem,
  doubleTapButton,
  getButton,
  pressButton,
  selectOption,
} from '../user-actions';

const path = '/paywall';
const TRIAL_BUTTON = 'Start 2-week free trial';

describe('on opening', () => {
  test.each([
    [{}, /^Free for 2 weeks, then \$15.99 a year. Renews automatically/],
    [{}, 'Save 33%'],
    [{ isTrialEligible: false }, 'Subscribe'],
    [{ billingMode: 'slow' }, 'Loading prices'],
    [{ isOnline: false }, 'Connect to purchase'],
    [{ billingMode: 'unreachable' }, 'Connect to purchase'],
    [{ billingMode: 'unavailable' }, "The store isn't available"],
  ])('the settings %j show %s', async (settings, expectedText) => {
    await renderApp({ settings, path });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Retry loads the prices after getOffers times out', async () => {
    const phone = await renderApp({ settings: { billingMode: 'hanging' }, path });
    await advanceTime(20_000);
    await changeSettings(phone, { billingMode: 'succeed' });
    await pressButton('Retry');
    expect(screen.getByText('$1.99 / month')).toBeOnTheScreen();
  });

  test('prices load when the device comes online', async () => {
    const phone = await renderApp({ settings: { isOnline: false }, path });
    await changeSettings(phone, { isOnline: true });
    expect(screen.getByText('$1.99 / month')).toBeOnTheScreen();
  });
});

describe('with the offer shown', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp({ path });
  });

  test('a purchase starts the trial of the selected plan', async () => {
    await selectOption(/^Monthly/);
    await pressButton(TRIAL_BUTTON);
    expect(screen.getByText('Monthly · Free until Jan 22, 2027')).toBeOnTheScreen();
  });

  test('a double tap starts one purchase', async () => {
    const purchase = jest.spyOn(phone.services.billing, 'purchase');
    await doubleTapButton(TRIAL_BUTTON);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a slow purchase shows progress and disables the buttons until it completes', async () => {
    await changeSettings(phone, { billingMode: 'slow' });
    await pressButton(TRIAL_BUTTON);
    expect(getButton('Waiting for the store')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();

    await advanceTime(SLOW_DELAY_MS);

    expect(screen.getByText('Your free trial is on')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', "The purchase didn't go through"],
    ['pending', 'Waiting for approval'],
    ['unreachable', 'Connect to purchase'],
    ['hanging', 'Connect to purchase'],
  ])('a %s purchase shows "%s" and grants nothing', async (billingMode, expectedText) => {
    await changeSettings(phone, { billingMode });
    await pressButton(TRIAL_BUTTON);
    await advanceTime(180_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(readStoredState(phone).entitlement.status).toBe('free');
  });

  test('a restore without a subscription shows "Nothing to restore"', async () => {
    await pressButton('Restore purchases');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('a restore finds a subscription that was bought elsewhere', async () => {
    await act(() => phone.services.billing.purchase('yearly'));
    await pressButton('Restore purchases');
    expect(readStoredState(phone).entitlement.status).toBe('trial');
  });
});

test('an active subscription stays active offline', async () => {
  await renderApp({ entitlement: ACTIVE_ENTITLEMENT, settings: { isOnline: false }, path });
  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
});

test('"Manage subscription" opens the store', async () => {
  const phone = await renderApp({ entitlement: ACTIVE_ENTITLEMENT, path: '/settings' });
  const openManagement = jest.spyOn(phone.services.billing, 'openSubscriptionManagement');
  await pressButton(/^Premium/);
  await pressButton('Manage subscription');
  expect(openManagement).toHaveBeenCalledTimes(1);
});

test('a purchase at the item limit returns to the draft', async () => {
  const phone = await renderApp({ items: createItems(20) });
  await addWaterItem();

  await pressButton(TRIAL_BUTTON);
  await pressButton('Save');

  expect(readStoredItems(phone)[20]).toMatchObject({
    name: 'Water 2L',
    lots: [{ quantity: 6, expiry: '2030-01-08' }],
  });
});
