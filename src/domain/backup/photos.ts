import type { Ledger } from '../ledger/types';

export function photoNames(ledger: Ledger | undefined): Set<string> {
  const names = new Set<string>();
  for (const { receipts } of ledger?.bundles ?? []) {
    for (const { photoUri } of receipts) if (photoUri) names.add(photoUri);
  }
  return names;
}

export function renamePhotos(ledger: Ledger, names: ReadonlyMap<string, string>): Ledger {
  const bundles = ledger.bundles.map((bundle) =>
    bundle.receipts.some(({ photoUri }) => photoUri)
      ? {
          ...bundle,
          receipts: bundle.receipts.map((receipt) =>
            receipt.photoUri ? { ...receipt, photoUri: names.get(receipt.photoUri) } : receipt,
          ),
        }
      : bundle,
  );
  return { ...ledger, bundles };
}
