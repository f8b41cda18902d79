import type { Vault } from '@/services/Files';

const LIST = 'kept.txt';

/** A vault that can shield what it holds, so that no sweep removes the files of a ledger that could not be read. */
export interface KeepingVault extends Vault {
  keepEverything(): Promise<void>;
  keepNothing(): Promise<void>;
}

export function withKeptFiles(vault: Vault): KeepingVault {
  return {
    list: () => vault.list(),
    read: (...file) => vault.read(...file),
    write: (...file) => vault.write(...file),
    imageUri: (name) => vault.imageUri(name),
    async remove(name) {
      if (!(await vault.read(LIST, 'utf8'))?.split('\n').includes(name)) await vault.remove(name);
    },
    keepEverything: async () =>
      vault.write(LIST, (await vault.list()).map(({ name }) => name).join('\n'), 'utf8'),
    keepNothing: () => vault.remove(LIST),
  };
}
