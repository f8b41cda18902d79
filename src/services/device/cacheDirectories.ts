import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** iOS copies a selected document to `tmp/<bundle identifier>-Inbox` before the library copies it to the cache. */
function deleteInboxFiles(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox'))
      entry.list().forEach((file) => file.delete());
  }
}

export function deletePickerFiles(): void {
  PICKER_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
  if (Platform.OS === 'ios') deleteInboxFiles();
}

export function deleteExportFiles(): void {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
}
