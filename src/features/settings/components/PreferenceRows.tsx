import { useState, type ReactNode } from 'react';
import { OffsetChips } from '@/components/form/OffsetChips';
import { choose, type Option } from '@/components/sheets/choose';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Appearance } from '@/domain/ledger/document';
import { changePreferences } from '@/domain/ledger/settings';
import { capitalise } from '@/domain/text/phrases';
import { wasSaved } from '@/flows/runCommand';
import { useGo } from '@/flows/useGo';
import { useSaver } from '@/flows/useRun';
import { useStore, useStored } from '@/store/hooks';
import { WIDGET_MODE_NAMES } from '../widgetModes';
import { relabelCurrency } from './relabelCurrency';

const APPEARANCES: Option<Appearance>[] = [
  { value: 'system', label: 'System', icon: 'phone' },
  { value: 'light', label: 'Light', icon: 'sun', tone: 'amber' },
  { value: 'dark', label: 'Dark', icon: 'moon', tone: 'violet' },
];

export function PreferenceRows(): ReactNode {
  const go = useGo();
  const store = useStore();
  const { currency, defaultOffsets, widgetMode } = useStored(({ ledger }) => ledger.settings);
  const appearance = useStored(({ device }) => device.appearance);
  const offsets = defaultOffsets.join(', ');

  async function chooseAppearance(): Promise<void> {
    const chosen = await choose('Appearance', APPEARANCES, appearance);
    if (chosen) wasSaved(await store.updateDevice({ appearance: chosen }));
  }

  return (
    <Group>
      <Row icon="coins" title="Currency" value={currency} onPress={() => relabelCurrency(store)} />
      <Row
        icon="bell"
        title="Default reminders"
        value={offsets ? `${offsets} ${offsets === '1' ? 'day' : 'days'}` : 'None'}
        onPress={() => openSheet((close) => <DefaultOffsetsSheet start={defaultOffsets} close={close} />)}
      />
      <Row
        icon="widget"
        title="Widget"
        value={WIDGET_MODE_NAMES[widgetMode]}
        onPress={() => go.to('WidgetSettings')}
      />
      <Row icon="moon" title="Appearance" value={capitalise(appearance)} onPress={chooseAppearance} />
    </Group>
  );
}

function DefaultOffsetsSheet({ start, close }: { start: readonly number[]; close(): void }): ReactNode {
  const { save } = useSaver();
  const [defaultOffsets, setOffsets] = useState(start);
  return (
    <Sheet
      title="Default reminders"
      detail="How long before its deadline a new project reminds you, at 09:00. Existing projects keep their own."
      close={close}
      action={{
        label: 'Save reminders',
        onPress: () => save(changePreferences({ defaultOffsets }), 'Default reminders saved', close),
      }}
    >
      <OffsetChips value={defaultOffsets} onChange={setOffsets} />
    </Sheet>
  );
}
