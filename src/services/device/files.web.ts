import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../Files';
import { takePhoto } from './takePhoto';
import { createVault } from './vault';

export function createFiles(space: string): Files {
  const downloads: string[] = [];
  return {
    vault: createVault(space),
    takePhoto,
    async choose() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return (
        file && {
          name: file.name,
          size: file.size,
          bytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
    async startExport(name, type) {
      const parts: string[] = [];
      return {
        append: async (text) => void parts.push(text),
        async share() {
          const href = URL.createObjectURL(
            new Blob(parts, { type: type === 'csv' ? 'text/csv' : 'application/json' }),
          );
          downloads.push(href);
          Object.assign(document.createElement('a'), { href, download: name }).click();
        },
      };
    },
    // A browser reads a selected file without copying it.
    clearPickerCache: async () => undefined,
    clearCache: async () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
    async shareText(text) {
      if (typeof navigator.share !== 'function')
        return navigator.clipboard.writeText(text).then(() => 'copied');
      return navigator.share({ text }).then(
        () => 'shared',
        (error: Error) => (error.name === 'AbortError' ? 'cancelled' : Promise.reject(error)),
      );
    },
  };
}
