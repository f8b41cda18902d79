import { explain } from '@/components/sheets/confirm';
import { withProgress } from '@/components/sheets/withProgress';
import { unreadable, type ChosenFile, type Unreadable } from '@/domain/text/readTextFile';
import type { Store } from '@/store/store';

/** Lets the owner pick a file, and reads it. If it can't be read, they are told why. */
export async function chooseFile<Read extends { ok: true }>(
  { services }: Store,
  read: (file: ChosenFile) => Promise<Read | Unreadable>,
): Promise<(Read & { name: string }) | undefined> {
  let name = '';
  const result = await services.files
    .choose()
    .then((file) => {
      name = file?.name ?? '';
      return file && withProgress('Checking the file', () => read(file));
    })
    .catch(() => unreadable('The file could not be opened.'));
  await services.files.clearPickerCache();

  if (!result || result.ok) return result && { ...result, name };
  await explain({ title: 'Can’t import this file', detail: `${result.flaw} Nothing was changed.` });
  return undefined;
}
