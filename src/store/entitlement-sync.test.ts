import { millisecondsInHour } from 'date-fns/constants';
import { createFreeEntitlement } from '@/domain/entitlement';
import { ACTIVE_ENTITLEMENT, NOW } from '../../tests/factories';
import { createPhone, flushPromises, readStoredState, startRuntime } from '../../tests/phone';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function readStatus(phone) {
  return readStoredState(phone).entitlement.status;
}

test('queries the status when expiresAt passes', async () => {
  const expiresAt = new Date(NOW.getTime() + millisecondsInHour).toISOString();
  const phone = createPhone({ entitlement: { ...ACTIVE_ENTITLEMENT, expiresAt } });
  await startRuntime(phone);
  phone.settings.setState({ billingMode: 'expired' });

  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(readStatus(phone)).toBe('expired');
});

test.each(['unreachable', 'unavailable', 'hanging'])(
  'keeps Premium after expiresAt while the store is %s',
  async (billingMode) => {
    const phone = createPhone({
      entitlement: { ...ACTIVE_ENTITLEMENT, expiresAt: '2027-01-01T00:00:00.000Z' },
      settings: { billingMode },
    });

    await startRuntime(phone);

    expect(readStatus(phone)).toBe('active');
  },
);

test('ignores a status response that was requested before a purchase completed', async () => {
  const phone = createPhone({ items: [] });
  const statusResponse = Promise.withResolvers();
  jest.spyOn(phone.services.billing, 'getStatus').mockReturnValue(statusResponse.promise);
  const { actions } = await startRuntime(phone);

  await actions.purchasePlan('yearly');
  statusResponse.resolve(createFreeEntitlement(NOW));
  await flushPromises();

  expect(readStatus(phone)).toBe('trial');
});

test('stores a purchase that completes after its timeout', async () => {
  const phone = createPhone({ items: [] });
  const purchaseResponse = Promise.withResolvers();
  jest.spyOn(phone.services.billing, 'purchase').mockReturnValue(purchaseResponse.promise);
  const { actions } = await startRuntime(phone);

  actions.purchasePlan('yearly');
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  purchaseResponse.resolve(ACTIVE_ENTITLEMENT);
  await flushPromises();

  expect(readStatus(phone)).toBe('active');
});
