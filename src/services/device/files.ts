import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { MEGABYTE } from '@/domain/text/readTextFile';
import type { Files } from '../Files';
import { deleteExportFiles, deletePickerFiles, EXPORT_DIRECTORY_NAME } from './cacheDirectories';
import { takePhoto } from './takePhoto';
import { createVault } from './vault';

const TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

async function clearPickerCache(): Promise<void> {
  try {
    deletePickerFiles();
  } catch {
    // The caller's result is still valid, and the next call retries the deletion.
  }
}

/** Uses a handle because on iOS, `File.write` with `append` raises an uncatchable exception when the disk is full. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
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
    takePhoto: (source) => takePhoto(source).finally(clearPickerCache),
    async choose() {
      // File managers give JSON and CSV many MIME types, so any file can be picked, and its content decides.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const picked = assets?.[0];
      if (!picked) return undefined;
      const file = new File(picked.uri);
      return { name: picked.name, size: file.size, bytes: async () => readInParts(file) };
    },
    async startExport(name, type) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      return {
        async append(text) {
          appendText(file, text);
          // Writing is synchronous. This lets the screen draw between parts.
          await new Promise((resolve) => setTimeout(resolve, 0));
        },
        share: () => shareAsync(file.uri, TYPES[type]),
      };
    },
    clearPickerCache,
    async clearCache() {
      deleteExportFiles();
      deletePickerFiles();
    },
    shareText: (message) =>
      Share.share({ message }).then(({ action }) =>
        action === Share.dismissedAction ? 'cancelled' : 'shared',
      ),
  };
}
