import type { ReactNode } from 'react';
import { explain } from '@/components/sheets/confirm';
import { Banner } from '@/components/ui/Banner';
import { useStore, useStored } from '@/store/hooks';

export function PermissionBanner(): ReactNode {
  const {
    services: { notifier },
    resume,
  } = useStore();
  const permission = useStored((state) => state.permission);
  if (!permission || permission === 'granted') return null;

  async function turnOn(): Promise<void> {
    // Until the system has asked, iOS has no switch to show in its settings.
    if (permission === 'undetermined') {
      await notifier.requestPermission();
    } else if (!(await notifier.openSettings())) {
      await explain({
        title: 'Allow notifications',
        detail:
          'Allow them for this site in your browser’s settings. They arrive only while Paidmark is open here.',
      });
    }
    await resume();
  }

  return (
    <Banner
      icon="bellOff"
      tone="amber"
      title="Reminders are off"
      detail={
        permission === 'denied' ? 'Allow notifications in system settings' : 'Tap to allow notifications'
      }
      onPress={turnOn}
    />
  );
}
