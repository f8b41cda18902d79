import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { MEGABYTE } from '@/domain/text/readTextFile';
import type { Files } from '../Files';
import { takePhoto } from './takePhoto';
import { createVault } from './vault';

const EXPORTS = 'exports';
const PICKERS_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function removeFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** `File.bytes` holds two copies on Android's small Java heap, too much for a backup full of photos. */
function readInParts(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += MEGABYTE)
      bytes.set(handle.readBytes(Math.min(MEGABYTE, bytes.length - at)), at);
  } finally {
    handle.close();
  }
  return bytes;
}

export function createFiles(space: string): Files {
  return {
    vault: createVault(space),
    takePhoto,
    async choose() {
      // File managers give JSON and CSV many MIME types, so any file can be picked, and its content decides.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const picked = assets?.[0];
      if (!picked) return undefined;
      const file = new File(picked.uri);
      return { name: picked.name, size: file.size, bytes: async () => readInParts(file) };
    },
    async startExport(name, type) {
      const file = new File(Paths.cache, EXPORTS, name);
      file.create({ intermediates: true, overwrite: true });
      return {
        async append(text) {
          file.write(text, { append: true });
          // Writing is synchronous. This lets the screen draw between parts.
          await new Promise((resolve) => setTimeout(resolve, 0));
        },
        share: () => shareAsync(file.uri, TYPES[type]),
      };
    },
    clearCache: async () => [EXPORTS, ...PICKERS_FOLDERS].forEach(removeFromCache),
    shareText: (message) =>
      Share.share({ message }).then(({ action }) =>
        action === Share.dismissedAction ? 'cancelled' : 'shared',
      ),
  };
}
