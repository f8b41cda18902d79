import * as Iap from 'expo-iap';
import { unlessSlow, type Billing, type StoreAnswer } from '../Billing';

export const PRO_PRODUCT = 'paidmark.pro';

const ANSWERS: Partial<Record<Iap.ErrorCode, StoreAnswer>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
};

const codeOf = (error: unknown): Iap.ErrorCode => (error as { code: Iap.ErrorCode }).code;

function answerTo(error: unknown): StoreAnswer {
  return ANSWERS[codeOf(error)] ?? 'unavailable';
}

/** Google refunds a purchase that is not acknowledged in three days, so each sighting tries again. */
function answerFor(purchases: readonly Iap.Purchase[]): StoreAnswer {
  const ofPro = purchases.filter(({ productId }) => productId === PRO_PRODUCT);
  const purchase = ofPro.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!purchase)
    return ofPro.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'notOwned';

  const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isFinished) Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  return 'owned';
}

export function createBilling(): Billing {
  const listeners: (() => void)[] = [];
  let answerBuyer: ((answer: StoreAnswer) => void) | undefined;

  const announce = (answer: StoreAnswer): void => {
    if (answer === 'owned') listeners.forEach((listener) => listener());
    answerBuyer?.(answer === 'notOwned' ? 'unavailable' : answer);
  };
  // Results arrive as events, also at a later start, so these listen for the life of the app.
  Iap.purchaseUpdatedListener(
    (purchase) => purchase.productId === PRO_PRODUCT && announce(answerFor([purchase])),
  );
  // Google also says "already owned" of a purchase that is still pending, so the purchases decide.
  const announceError = async (error: unknown): Promise<void> =>
    announce(codeOf(error) === Iap.ErrorCode.AlreadyOwned ? await getProStatus() : answerTo(error));
  Iap.purchaseErrorListener(announceError);

  const connect = async (): Promise<void> => {
    if (!(await Iap.initConnection())) throw new Error('The store did not connect');
  };
  const getProStatus = (): Promise<StoreAnswer> =>
    unlessSlow(
      connect()
        .then(() => Iap.getAvailablePurchases())
        .then(answerFor, answerTo),
      'unavailable',
    );

  return {
    getProStatus,
    getPrice: () =>
      connect()
        .then(() => Iap.fetchProducts({ skus: [PRO_PRODUCT], type: 'in-app' }))
        .then(
          (products) => products?.[0]?.displayPrice,
          () => undefined,
        ),
    buyPro: () =>
      new Promise((resolve) => {
        answerBuyer = resolve;
        connect()
          .then(() =>
            Iap.requestPurchase({
              type: 'in-app',
              request: { apple: { sku: PRO_PRODUCT }, google: { skus: [PRO_PRODUCT] } },
            }),
          )
          .then((result) => {
            // iOS sends no second event for a transaction that it has reported before.
            const purchases = [result ?? []].flat();
            if (purchases.length > 0) announce(answerFor(purchases));
          }, announceError);
      }),
    restore: () =>
      connect()
        .then(() => Iap.restorePurchases())
        .then(getProStatus, answerTo),
    onOwned: (listener) => void listeners.push(listener),
  };
}
