import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Iap from 'expo-iap';
import { createBilling, PRO_PRODUCT } from '@/services/device/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('../../node_modules/expo-iap/build/types').ErrorCode,
  ...Object.fromEntries(
    'initConnection fetchProducts getAvailablePurchases requestPurchase finishTransaction restorePurchases purchaseUpdatedListener purchaseErrorListener'
      .split(' ')
      .map((name) => [name, jest.fn()]),
  ),
}));
jest.useFakeTimers();

const purchase = { productId: PRO_PRODUCT, purchaseState: 'purchased', isAcknowledgedAndroid: false };
const emit = (listener, event) => listener.mock.lastCall[0](event);

beforeEach(() => {
  Iap.initConnection.mockResolvedValue(true);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  Iap.requestPurchase.mockResolvedValue(null);
  Iap.finishTransaction.mockResolvedValue();
  Iap.restorePurchases.mockResolvedValue();
});
afterEach(() => void jest.resetAllMocks());

async function buyUntil(listener, event) {
  const buying = createBilling().buyPro();
  await jest.advanceTimersByTimeAsync(300_000);
  emit(listener, event);
  return buying;
}

test('the price is the store’s own, and there is none without a connection', async () => {
  Iap.fetchProducts.mockResolvedValue([{ id: PRO_PRODUCT, displayPrice: '12,99 €' }]);
  expect(await createBilling().getPrice()).toBe('12,99 €');
  Iap.initConnection.mockResolvedValue(false);
  expect(await createBilling().getPrice()).toBeUndefined();
});

test('a purchase arrives as an event, however long the owner takes, and is finished as a non-consumable', async () => {
  expect(await buyUntil(Iap.purchaseUpdatedListener, purchase)).toBe('owned');
  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test('a pending purchase is not finished', async () => {
  expect(await buyUntil(Iap.purchaseUpdatedListener, { ...purchase, purchaseState: 'pending' })).toBe(
    'pending',
  );
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],

  ['network-error', 'unavailable'],
])('the error %s means %s, as an event or as a rejection', async (code, answer) => {
  expect(await buyUntil(Iap.purchaseErrorListener, { code })).toBe(answer);
  Iap.requestPurchase.mockRejectedValue({ code });
  expect(await createBilling().buyPro()).toBe(answer);
});

test('a purchase that completes with nobody waiting is announced', () => {
  const onOwned = jest.fn();
  createBilling().onOwned(onOwned);
  emit(Iap.purchaseUpdatedListener, { ...purchase, productId: 'other' });
  emit(Iap.purchaseUpdatedListener, purchase);
  expect(onOwned).toHaveBeenCalledTimes(1);
});

test('acknowledging is tried at each start until the store confirms it', async () => {
  Iap.finishTransaction.mockRejectedValue({ code: 'network-error' });
  for (const isAcknowledgedAndroid of [false, false, true]) {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, isAcknowledgedAndroid }]);
    expect(await createBilling().getProStatus()).toBe('owned');
  }
  expect(Iap.finishTransaction).toHaveBeenCalledTimes(2);
});

test('restoring asks for the purchases afterwards', async () => {
  expect(await createBilling().restore()).toBe('notOwned');
  Iap.restorePurchases.mockImplementation(
    async () => void Iap.getAvailablePurchases.mockResolvedValue([purchase]),
  );
  expect(await createBilling().restore()).toBe('owned');
});

test('a store that never answers is unavailable', async () => {
  Iap.getAvailablePurchases.mockReturnValue(new Promise(() => {}));
  const status = createBilling().getProStatus();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await status).toBe('unavailable');
});

test.each([
  ['purchased', 'owned'],
  ['pending', 'pending'],
])('"already owned" with a %s purchase means %s', async (purchaseState, answer) => {
  Iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, purchaseState }]);
  expect(await buyUntil(Iap.purchaseErrorListener, { code: 'already-owned' })).toBe(answer);
});
