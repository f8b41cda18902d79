import { createStore, del, entries, get, set } from 'idb-keyval';
import { bytesInBase64 } from '@/domain/backup/readBackup';
import type { Vault } from '../Files';

interface StoredFile {
  content: string;
  size: number;
}

export function createVault(space: string): Vault {
  const store = createStore(space, 'files');
  const read = async (name: string): Promise<string | undefined> =>
    (await get<StoredFile>(name, store))?.content;

  return {
    list: async () => (await entries<string, StoredFile>(store)).map(([name, { size }]) => ({ name, size })),
    read,
    write: (name, content, encoding) =>
      set(name, { content, size: encoding === 'base64' ? bytesInBase64(content) : content.length }, store),
    remove: (name) => del(name, store),
    imageUri: (name) => read(name).then((base64) => base64 && `data:image/jpeg;base64,${base64}`),
  };
}
