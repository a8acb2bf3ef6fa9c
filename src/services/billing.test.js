import {EventEmitter} from 'node:events';
import * as iap from 'react-native-iap';
import {PurchaseOutcome} from '../constants/account';
import {createBilling} from './billing';

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const createOffer = (offerTokenAndroid, displayPrice, phaseCount) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: {pricingPhaseList: Array(phaseCount).fill({})},
});
const PRODUCT = {
  id: 'month',
  displayPrice: 'Free',
  subscriptionOffers: [
    createOffer('trial', 'Free', 2),
    createOffer('base', '9,99 €', 1),
  ],
};
const PURCHASE = {
  productId: 'month',
  purchaseState: 'purchased',
  purchaseToken: 'token',
};

const billing = createBilling({productIds: {weekly: 'week', monthly: 'month'}});
const storeEvents = new EventEmitter();

const createSubscriber = eventName => listener => {
  storeEvents.on(eventName, listener);
  return {remove: () => storeEvents.off(eventName, listener)};
};

function purchaseWithEvent(eventName, event) {
  iap.requestPurchase.mockImplementation(async () =>
    storeEvents.emit(eventName, event),
  );
  return billing.purchase('monthly');
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.finishTransaction.mockResolvedValue();
  iap.purchaseUpdatedListener.mockImplementation(createSubscriber('update'));
  iap.purchaseErrorListener.mockImplementation(createSubscriber('failure'));
});

test('getPlans gives the recurring price, not that of a trial', async () => {
  expect(await billing.getPlans()).toEqual([
    {plan: 'monthly', price: '9,99 €'},
  ]);
});

describe('purchase', () => {
  test('requests the offer whose price was shown', async () => {
    await purchaseWithEvent('update', PURCHASE);

    const [{request}] = iap.requestPurchase.mock.lastCall;
    expect(request.google.subscriptionOffers).toEqual([
      {sku: 'month', offerToken: 'base'},
    ]);
  });

  test.each([
    [PurchaseOutcome.Purchased, 'update', PURCHASE],
    [
      PurchaseOutcome.Pending,
      'update',
      {...PURCHASE, purchaseState: 'pending'},
    ],
    [PurchaseOutcome.Pending, 'failure', {code: 'deferred-payment'}],
    [PurchaseOutcome.Cancelled, 'failure', {code: 'user-cancelled'}],
  ])(
    'resolves to %s on the matching %s event',
    async (expected, eventName, event) => {
      expect(await purchaseWithEvent(eventName, event)).toBe(expected);
    },
  );

  test('listens for a transaction that StoreKit has already reported', async () => {
    await purchaseWithEvent('update', PURCHASE);

    const [, options] = iap.purchaseUpdatedListener.mock.lastCall;
    expect(options).toEqual({dedupeTransactionIOS: false});
  });

  test('rejects on any other error', async () => {
    const error = {code: 'network-error'};

    await expect(purchaseWithEvent('failure', error)).rejects.toBe(error);
  });
});

describe('getEntitlement', () => {
  test('carries the receipt of an active subscription', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      plan: 'monthly',
      expiresAt: null,
      receipt: {
        platform: 'android',
        productId: 'month',
        purchaseToken: 'token',
      },
    });
  });

  test('acknowledges a new purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    await billing.getEntitlement();

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PURCHASE,
      isConsumable: false,
    });
  });

  test('is active although the acknowledgement fails', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    iap.finishTransaction.mockRejectedValue({code: 'network-error'});

    expect(await billing.getEntitlement()).toMatchObject({active: true});
  });

  test('is inactive while the payment is pending', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      {...PURCHASE, purchaseState: 'pending'},
    ]);

    expect(await billing.getEntitlement()).toMatchObject({active: false});
  });
});
