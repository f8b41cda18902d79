import { useEffect, useState } from 'react';
import { choose } from '@/components/sheets/choose';
import { confirm, explain } from '@/components/sheets/confirm';
import { showFailure } from '@/components/ui/toasts';
import { BACKUP_LIMITS } from '@/domain/backup/readBackup';
import { MEGABYTE } from '@/domain/text/readTextFile';
import { requirePro } from '@/flows/pro/requirePro';
import type { PhotoSource } from '@/services/Files';
import { useStore } from '@/store/hooks';

/** Takes a photo for a form, and keeps its file safe for as long as that form is open. */
export function usePhotoTaking(onTaken: (name: string) => void): () => Promise<void> {
  const store = useStore();
  const { photos, services } = store;
  const [hold] = useState(photos.hold);
  useEffect(() => hold.release, [hold]);

  async function take(source: PhotoSource): Promise<void> {
    const photo = await services.files.takePhoto(source);
    if (photo === 'cancelled') return;
    if (photo === 'denied') {
      const detail =
        'Paidmark may not use the camera. Allow it in the system’s settings, or choose a photo from the gallery.';
      if (await confirm({ title: 'No access to the camera', detail, yes: 'Open settings' }))
        await services.notifier.openSettings();
    } else if (await photos.hasRoomFor(photo.base64)) {
      onTaken(await hold.add(photo.base64));
    } else {
      await explain({
        title: 'No room for more photos',
        detail: `A backup can hold ${BACKUP_LIMITS.photoBytes / MEGABYTE} MB of photos, and yours have reached that. Remove some from older receipts first.`,
      });
    }
  }

  return async () => {
    if (!(await requirePro(store, 'photo'))) return;
    const source = await choose<PhotoSource>('Add a photo', [
      { value: 'camera', label: 'Take a photo', icon: 'camera', tone: 'green' },
      { value: 'gallery', label: 'Choose from the gallery', icon: 'image', tone: 'blue' },
    ]);
    if (source)
      await take(source).catch(() =>
        showFailure('Couldn’t add that photo. Try another, or free up some space.'),
      );
  };
}
