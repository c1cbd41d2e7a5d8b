import { Linking, Platform } from 'react-native';
import { BillingError, NetworkError } from '@/services/billing';
import { getStoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from './store-billing';

jest.mock('../../../modules/store-billing', () => ({ getStoreBillingModule: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const NOW = '2027-03-01T09:00:00.000Z';
const MONTHLY_ID = 'nutshelf.premium.monthly';
const YEARLY_ID = 'nutshelf.premium.yearly';
const TRIAL_PHASE = { price: 0, period: 'P2W', periodCount: 1 };
const DISCOUNT_PHASE = { price: 0.99, period: 'P1M', periodCount: 3 };
const MONTHLY_OFFER = {
  productId: MONTHLY_ID,
  price: 1.99,
  localizedPrice: '$1.99',
  introPhases: [],
  isIntroEligible: true,
};
const YEARLY_OFFER = {
  ...MONTHLY_OFFER,
  productId: YEARLY_ID,
  price: 14.99,
  localizedPrice: '$14.99',
};

let billing;
let nativeModule;
/** The mock of `finishTransactions` on iOS and of `acknowledgePurchase` on Android. */
let acknowledgementMock;

function createPurchase(overrides = {}) {
  const platformFields = IS_IOS
    ? { isTrial: false, expiresAtMs: Date.parse('2027-04-01T09:00:00.000Z') }
    : { isAcknowledged: false };
  return {
    id: 'purchase-1',
    productId: MONTHLY_ID,
    state: 'purchased',
    ...platformFields,
    ...overrides,
  };
}

function createNativeError(code) {
  return Object.assign(new Error('Native call failed'), { code });
}

function mockPurchases(...overridesList) {
  nativeModule.getPurchases.mockResolvedValue(overridesList.map(createPurchase));
}

function mockMonthlyOffers(...overridesList) {
  const monthlyOffers = overridesList.map((overrides) => ({ ...MONTHLY_OFFER, ...overrides }));
  nativeModule.getOffers.mockResolvedValue([...monthlyOffers, YEARLY_OFFER]);
}

async function expectBillingError(promise, expectedCode) {
  await expect(promise).rejects.toBeInstanceOf(BillingError);
  await expect(promise).rejects.toMatchObject({ code: expectedCode });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
  acknowledgementMock = jest.fn().mockResolvedValue(undefined);
  nativeModule = {
    getOffers: jest.fn(async (productIds) =>
      [YEARLY_OFFER, MONTHLY_OFFER].filter((offer) => productIds.includes(offer.productId)),
    ),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(async (productId) => [createPurchase({ productId })]),
    ...(IS_IOS
      ? { finishTransactions: acknowledgementMock, syncPurchases: jest.fn() }
      : { acknowledgePurchase: acknowledgementMock }),
  };
  getStoreBillingModule.mockReturnValue(nativeModule);
  billing = createStoreBilling();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('without the native module', () => {
  it.each([
    ['getStatus', []],
    ['getOffers', []],
    ['purchase', ['monthly']],
    ['restore', []],
    ['openSubscriptionManagement', []],
  ])('%s rejects with storeUnavailable', async (methodName, methodArguments) => {
    const actualExports = jest.requireActual('../../../modules/store-billing');
    getStoreBillingModule.mockImplementation(actualExports.getStoreBillingModule);

    await expectBillingError(
      createStoreBilling()[methodName](...methodArguments),
      'storeUnavailable',
    );
  });
});

describe('getStatus', () => {
  it('returns free when the store lists no purchase', async () => {
    expect(await billing.getStatus()).toEqual({
      status: 'free',
      plan: 'none',
      expiresAt: null,
      lastVerifiedAt: NOW,
    });
  });

  it.each([
    ['monthly', MONTHLY_ID],
    ['yearly', YEARLY_ID],
  ])('returns an active %s plan for productId %s', async (plan, productId) => {
    mockPurchases({ productId });

    expect(await billing.getStatus()).toMatchObject({
      status: 'active',
      plan,
      lastVerifiedAt: NOW,
    });
  });

  it('returns free for an unknown productId', async () => {
    mockPurchases({ productId: 'nutshelf.other' });

    expect(await billing.getStatus()).toMatchObject({ status: 'free' });
  });

  it('rejects with storeUnavailable when the only purchase is unverified', async () => {
    mockPurchases({ state: 'unverified' });

    await expectBillingError(billing.getStatus(), 'storeUnavailable');
  });

  it.each([new Error('No code'), null])(
    'rejects with storeUnavailable when the query rejects with %p',
    async (error) => {
      nativeModule.getPurchases.mockRejectedValue(error);

      await expectBillingError(billing.getStatus(), 'storeUnavailable');
    },
  );

  it('returns active when the acknowledgement fails', async () => {
    mockPurchases({ state: 'purchased' });
    acknowledgementMock.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    expect(await billing.getStatus()).toMatchObject({ status: 'active' });
  });

  it('repeats a failed acknowledgement on the next call', async () => {
    mockPurchases({ state: 'purchased' });
    acknowledgementMock.mockRejectedValueOnce(createNativeError('ERR_UNEXPECTED'));

    await billing.getStatus();
    await billing.getStatus();

    expect(acknowledgementMock).toHaveBeenCalledTimes(2);
  });
});

describe('getOffers', () => {
  it('returns monthly, then yearly, at the store prices', async () => {
    expect(await billing.getOffers()).toEqual([
      { plan: 'monthly', price: 1.99, localizedPrice: '$1.99', isTrialEligible: false },
      { plan: 'yearly', price: 14.99, localizedPrice: '$14.99', isTrialEligible: false },
    ]);
  });

  it.each([
    ['P2W', 1],
    ['P14D', 1],
    ['P1W', 2],
    ['P7D', 2],
  ])('reports a trial for a free period %s with periodCount %i', async (period, periodCount) => {
    mockMonthlyOffers({ introPhases: [{ price: 0, period, periodCount }] });

    expect(await billing.getOffers()).toMatchObject([
      { plan: 'monthly', isTrialEligible: true },
      { plan: 'yearly', isTrialEligible: false },
    ]);
  });

  it.each([
    ['the user is ineligible', { introPhases: [TRIAL_PHASE], isIntroEligible: false }],
    ['the phase is not free', { introPhases: [{ ...TRIAL_PHASE, price: 0.49 }] }],
    ['the phase lasts one week', { introPhases: [{ ...TRIAL_PHASE, period: 'P1W' }] }],
    ['the phase lasts four weeks', { introPhases: [{ ...TRIAL_PHASE, periodCount: 2 }] }],
    ['the phase lasts one month', { introPhases: [{ ...TRIAL_PHASE, period: 'P1M' }] }],
    ['a discount follows the free phase', { introPhases: [TRIAL_PHASE, DISCOUNT_PHASE] }],
  ])('reports no trial when %s', async (_condition, overrides) => {
    mockMonthlyOffers(overrides);

    const [monthlyOffer] = await billing.getOffers();

    expect(monthlyOffer.isTrialEligible).toBe(false);
  });

  it('rejects with storeUnavailable when a product is missing', async () => {
    nativeModule.getOffers.mockResolvedValue([MONTHLY_OFFER]);

    await expectBillingError(billing.getOffers(), 'storeUnavailable');
  });

  it('rejects with a NetworkError when the store is unreachable', async () => {
    const nativeCode = IS_IOS ? 'ERR_STOREKIT_NETWORK' : 'ERR_PLAY_12';
    nativeModule.getOffers.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.getOffers()).rejects.toBeInstanceOf(NetworkError);
  });
});

describe('purchase', () => {
  it.each(['monthly', 'yearly'])(
    'returns the %s plan before getPurchases lists it',
    async (plan) => {
      expect(await billing.purchase(plan)).toMatchObject({ status: 'active', plan });
    },
  );

  it('acknowledges after the purchase flow', async () => {
    await billing.purchase('monthly');

    const [purchaseCallIndex] = nativeModule.purchaseProduct.mock.invocationCallOrder;
    expect(acknowledgementMock.mock.invocationCallOrder.at(-1)).toBeGreaterThan(purchaseCallIndex);
  });

  it('resolves while the acknowledgement is in progress', async () => {
    acknowledgementMock.mockReturnValue(new Promise(() => {}));

    expect(await billing.purchase('monthly')).toMatchObject({ status: 'active' });
  });

  it('returns the current subscription instead of buying a second one', async () => {
    mockPurchases({ productId: MONTHLY_ID });

    expect(await billing.purchase('yearly')).toMatchObject({ status: 'active', plan: 'monthly' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('rejects with storeUnavailable when the plan has no offer', async () => {
    nativeModule.getOffers.mockResolvedValue([]);

    await expectBillingError(billing.purchase('monthly'), 'storeUnavailable');
  });

  it('rejects with storeUnavailable when the new purchase is unverified', async () => {
    nativeModule.purchaseProduct.mockResolvedValue([createPurchase({ state: 'unverified' })]);

    await expectBillingError(billing.purchase('monthly'), 'storeUnavailable');
  });

  it('rejects with refused when the flow returns no purchase', async () => {
    nativeModule.purchaseProduct.mockResolvedValue([]);

    await expectBillingError(billing.purchase('monthly'), 'refused');
  });

  it.each([
    ['ERR_STOREKIT_USER_CANCELLED', 'cancelled'],
    ['ERR_STOREKIT_PENDING', 'pending'],
    ['ERR_STOREKIT_NETWORK', 'network'],
    ['ERR_STOREKIT_PRODUCT_NOT_FOUND', 'storeUnavailable'],
    ['ERR_PLAY_-2', 'storeUnavailable'],
    ['ERR_PLAY_-1', 'storeUnavailable'],
    ['ERR_PLAY_1', 'cancelled'],
    ['ERR_PLAY_2', 'network'],
    ['ERR_PLAY_3', 'refused'],
    ['ERR_PLAY_4', 'storeUnavailable'],
    ['ERR_PLAY_7', 'refused'],
    ['ERR_PLAY_12', 'network'],
    ['ERR_UNEXPECTED', 'refused'],
  ])('maps native code %s to %s', async (nativeCode, expectedCode) => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.purchase('monthly'), expectedCode);
  });
});

describe('restore', () => {
  it('returns the current subscription', async () => {
    mockPurchases({ productId: YEARLY_ID });

    expect(await billing.restore()).toMatchObject({ status: 'active', plan: 'yearly' });
  });

  it('returns free when the store lists no purchase', async () => {
    expect(await billing.restore()).toMatchObject({ status: 'free' });
  });
});

describe('openSubscriptionManagement', () => {
  it('rejects with storeUnavailable when openURL fails', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler for the URL'));

    await expectBillingError(billing.openSubscriptionManagement(), 'storeUnavailable');
  });
});

if (IS_IOS) {
  describe('StoreKit', () => {
    it('reports a free trial with its expiresAt', async () => {
      const expiresAt = '2027-03-15T09:00:00.000Z';
      mockPurchases({ isTrial: true, expiresAtMs: Date.parse(expiresAt) });

      expect(await billing.getStatus()).toMatchObject({ status: 'trial', expiresAt });
    });

    it('reports active in the grace period, when expiresAt is in the past', async () => {
      const expiresAt = '2027-02-25T09:00:00.000Z';
      mockPurchases({ expiresAtMs: Date.parse(expiresAt) });

      expect(await billing.getStatus()).toMatchObject({ status: 'active', expiresAt });
    });

    it('finishes transactions when no subscription is current', async () => {
      await billing.getStatus();

      expect(nativeModule.finishTransactions).toHaveBeenCalledTimes(1);
    });

    it('does not call syncPurchases in getStatus', async () => {
      await billing.getStatus();

      expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
    });

    it('restores a purchase that is listed only after syncPurchases', async () => {
      nativeModule.syncPurchases.mockImplementation(async () => {
        await Promise.resolve();
        mockPurchases({ productId: YEARLY_ID });
      });

      expect(await billing.restore()).toMatchObject({ status: 'active', plan: 'yearly' });
    });

    it('rejects restore with cancelled when the user cancels authentication', async () => {
      nativeModule.syncPurchases.mockRejectedValue(
        createNativeError('ERR_STOREKIT_USER_CANCELLED'),
      );

      await expectBillingError(billing.restore(), 'cancelled');
    });

    it('opens the App Store subscription list', async () => {
      await billing.openSubscriptionManagement();

      expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
    });
  });
} else {
  describe('Google Play', () => {
    const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
    const BASE_OFFER = { offerToken: 'base' };
    const TRIAL_OFFER = { offerToken: 'trial', introPhases: [TRIAL_PHASE] };
    const DISCOUNT_OFFER = { offerToken: 'discount', introPhases: [DISCOUNT_PHASE] };

    it('buys the trial offer when Play lists it', async () => {
      mockMonthlyOffers(DISCOUNT_OFFER, BASE_OFFER, TRIAL_OFFER);

      await billing.purchase('monthly');

      expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(MONTHLY_ID, 'trial');
    });

    it('buys the base plan when Play lists no trial offer', async () => {
      mockMonthlyOffers(DISCOUNT_OFFER, BASE_OFFER);

      await billing.purchase('monthly');

      expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(MONTHLY_ID, 'base');
    });

    it('reports a trial as active with expiresAt null', async () => {
      mockMonthlyOffers(BASE_OFFER, TRIAL_OFFER);

      expect(await billing.purchase('monthly')).toMatchObject({
        status: 'active',
        expiresAt: null,
      });
    });

    it('acknowledges only completed, unacknowledged purchases', async () => {
      mockPurchases(
        { id: 'acknowledged', isAcknowledged: true },
        { id: 'pending', state: 'pending' },
        { id: 'unacknowledged' },
      );

      await billing.getStatus();

      expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['unacknowledged']]);
    });

    it('reports free while a purchase is pending', async () => {
      mockPurchases({ state: 'pending' });

      expect(await billing.getStatus()).toMatchObject({ status: 'free' });
    });

    it('rejects purchase with pending when the new purchase is pending', async () => {
      nativeModule.purchaseProduct.mockResolvedValue([createPurchase({ state: 'pending' })]);

      await expectBillingError(billing.purchase('monthly'), 'pending');
    });

    it('starts no second purchase while one is pending', async () => {
      mockPurchases({ state: 'pending' });

      await expectBillingError(billing.purchase('yearly'), 'pending');
      expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
    });

    it('rejects restore with pending when the only purchase is pending', async () => {
      mockPurchases({ state: 'pending' });

      await expectBillingError(billing.restore(), 'pending');
    });

    it('restores a completed purchase while another is pending', async () => {
      mockPurchases({ state: 'pending' }, { productId: YEARLY_ID });

      expect(await billing.restore()).toMatchObject({ status: 'active', plan: 'yearly' });
    });

    it('returns the subscription that Play lists after ITEM_ALREADY_OWNED', async () => {
      nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([createPurchase()]);
      nativeModule.purchaseProduct.mockRejectedValue(createNativeError('ERR_PLAY_7'));

      expect(await billing.purchase('monthly')).toMatchObject({ status: 'active' });
    });

    it('maps BILLING_UNAVAILABLE before the purchase flow to storeUnavailable', async () => {
      nativeModule.getPurchases.mockRejectedValue(createNativeError('ERR_PLAY_3'));

      await expectBillingError(billing.purchase('monthly'), 'storeUnavailable');
    });

    it('opens the page of the current subscription', async () => {
      mockPurchases({ productId: YEARLY_ID });

      await billing.openSubscriptionManagement();

      expect(Linking.openURL).toHaveBeenCalledWith(
        `${SUBSCRIPTIONS_URL}?sku=nutshelf.premium.yearly&package=app.nutshelf`,
      );
    });

    it('opens the subscription list when no subscription is current', async () => {
      await billing.openSubscriptionManagement();

      expect(Linking.openURL).toHaveBeenCalledWith(SUBSCRIPTIONS_URL);
    });

    it('opens the subscription list when the purchase query fails', async () => {
      nativeModule.getPurchases.mockRejectedValue(createNativeError('ERR_PLAY_-1'));

      await billing.openSubscriptionManagement();

      expect(Linking.openURL).toHaveBeenCalledWith(SUBSCRIPTIONS_URL);
    });
  });
}
