import { Directory, File, Paths } from 'expo-file-system';
import type { Vault } from '../Files';

const PLAIN_NAME = /^[\w-]+\.\w+$/;

/** The folder is emptied but never deleted: on iOS it carries the mark that keeps it out of cloud backup. */
export function createVault(space: string): Vault {
  const folder = new Directory(Paths.document, space);
  const existing = (name: string): File | undefined => {
    const file = PLAIN_NAME.test(name) ? new File(folder, name) : undefined;
    return file?.exists ? file : undefined;
  };

  return {
    list: async () =>
      folder.exists ? folder.list().map(({ name, size }) => ({ name, size: size ?? 0 })) : [],
    async read(name, encoding) {
      const file = existing(name);
      if (!file) return undefined;
      return encoding === 'base64'
        ? file.base64()
        : new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes());
    },
    async write(name, content, encoding) {
      if (!PLAIN_NAME.test(name)) throw new Error(`Not a plain file name: ${name}`);
      const file = new File(folder, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content, { encoding });
    },
    remove: async (name) => existing(name)?.delete(),
    imageUri: async (name) => existing(name)?.uri,
  };
}
