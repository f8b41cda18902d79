import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Footnote } from '@/components/form/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { WidgetPreview } from '@/components/WidgetPreview';
import { changePreferences } from '@/domain/ledger/settings';
import { WIDGET_MODES } from '@/domain/ledger/types';
import { widgetView } from '@/domain/widget/widgetView';
import { requirePro } from '@/flows/pro/requirePro';
import { useGo } from '@/flows/useGo';
import { useRun } from '@/flows/useRun';
import { useIsPro, useStore, useStored } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import { Steps } from '../components/Steps';
import { WIDGET_MODE_NAMES } from '../widgetModes';

const MODES = WIDGET_MODES.map((value) => ({ value, label: WIDGET_MODE_NAMES[value] }));
const ADDING_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  Platform.OS === 'ios' ? 'Tap Edit, then Add Widget.' : 'Tap Widgets.',
  'Find Paidmark, and choose the small or the medium size.',
];

export function WidgetSettingsScreen(): ReactNode {
  const go = useGo();
  const run = useRun();
  const store = useStore();
  const palette = usePalette();
  const isPro = useIsPro();
  const mode = useStored(({ ledger }) => ledger.settings.widgetMode);
  const snapshot = useStored((state) => state.snapshot);

  return (
    <Screen title="Widget" onBack={go.back}>
      <Segments
        label="What leads"
        choices={MODES}
        value={mode}
        onChange={(widgetMode) =>
          run(changePreferences({ widgetMode }), `${WIDGET_MODE_NAMES[widgetMode]} now lead the widget`)
        }
      />
      <Footnote>Your choice leads and gets the room. The rest stays in sight.</Footnote>
      {snapshot ? (
        <Card gap={14} ground={palette.wallpaper}>
          {(['small', 'medium'] as const).map((size) => (
            <WidgetPreview key={size} size={size} view={widgetView(snapshot, size, store.services.now())} />
          ))}
        </Card>
      ) : (
        <Banner
          icon="refresh"
          tone="amber"
          title="The widget has not been updated yet"
          detail="Paidmark tries again each minute."
        />
      )}
      {!isPro && (
        <Button
          look="card"
          icon="crown"
          label="Unlock the medium widget"
          onPress={() => requirePro(store, 'widget')}
        />
      )}
      <Section title="How to add it">
        <Steps steps={ADDING_STEPS} />
      </Section>
    </Screen>
  );
}
