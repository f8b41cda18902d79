import type { ReactNode } from 'react';
import { Footnote } from '@/components/form/FieldFrame';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toasts';
import { STORE_MESSAGES } from '@/flows/pro/useProOffer';
import { useGo } from '@/flows/useGo';
import { useStore } from '@/store/hooks';
import { DataRows } from '../components/DataRows';
import { deleteAllData } from '../components/DeleteAllSheet';
import { PreferenceRows } from '../components/PreferenceRows';
import { ProCard } from '../components/ProCard';

export function SettingsScreen(): ReactNode {
  const go = useGo();
  const { pro } = useStore();

  async function restore(): Promise<void> {
    showToast({ text: 'Asking the store…' });
    const answer = await pro.restore();
    showToast({ text: STORE_MESSAGES[answer], mark: answer === 'owned' ? 'tick' : undefined });
  }

  return (
    <Screen title="Settings">
      <ProCard onOpen={() => go.to('Pro')} />
      <Section title="Preferences">
        <PreferenceRows />
      </Section>
      <Section title="Your data">
        <DataRows />
        <Footnote>The only copy of your data is on this phone.</Footnote>
      </Section>
      <Group>
        <Row icon="crown" title="Restore purchase" onPress={restore} />
        <Row icon="lock" title="About and privacy" onPress={() => go.to('About')} />
        <Row icon="delete" tone="red" title="Delete all data" trailing={null} onPress={deleteAllData} />
      </Group>
    </Screen>
  );
}
