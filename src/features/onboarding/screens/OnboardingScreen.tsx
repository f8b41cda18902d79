import { useEffect, useState, type ReactNode } from 'react';
import { CurrencyList } from '@/components/CurrencyList';
import { onDismissKey } from '@/components/sheets/sheetKeys';
import { Button } from '@/components/ui/Button';
import { AboveList, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { changeCurrency } from '@/domain/ledger/settings';
import { importBackup } from '@/flows/importBackup';
import { wasSaved } from '@/flows/runCommand';
import { useStore, useStored } from '@/store/hooks';
import { RemindersPicture } from '../components/pictures';
import { Panel, Tour } from '../components/Tour';

export function OnboardingScreen(): ReactNode {
  const store = useStore();
  const [step, setStep] = useState<'tour' | 'currency' | 'reminders'>('tour');
  const [currency, setCurrency] = useState(useStored(({ ledger }) => ledger.settings.currency));

  // The steps are not navigator routes, so Android's back button would exit the app by default.
  useEffect(() => {
    if (step === 'currency') return onDismissKey(() => setStep('tour'));
  }, [step]);

  async function keepCurrency(): Promise<void> {
    const result = await store.commit(changeCurrency(currency));
    if (result.kind !== 'failed' || wasSaved(result)) setStep('reminders');
  }

  async function finish(asksPermission: boolean): Promise<void> {
    // Whatever the answer, the app goes on.
    if (asksPermission) await store.services.notifier.requestPermission().catch(() => undefined);
    await store.resume();
    wasSaved(await store.updateDevice({ onboardingDone: true }));
  }

  if (step === 'tour')
    return (
      <Tour
        onDone={() => setStep('currency')}
        onImport={() => importBackup(store).then((isIn) => isIn && setStep('reminders'))}
      />
    );
  if (step === 'currency') {
    return (
      <Screen
        hasOwnList
        title="Your currency"
        onBack={() => setStep('tour')}
        footer={<Button label={`Continue with ${currency}`} onPress={keepCurrency} />}
      >
        <AboveList>
          <Text tone="grey">All your amounts are in this one currency.</Text>
        </AboveList>
        <CurrencyList value={currency} onChange={setCurrency} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reminders"
      footer={
        <>
          <Button label="Turn on reminders" onPress={() => finish(true)} />
          <Button look="card" label="Not now" onPress={() => finish(false)} />
        </>
      }
    >
      <Panel
        title="Hear of it in time"
        text="One note at 09:00 before a deadline, and one when a payment runs late. They never show amounts."
      >
        <RemindersPicture />
      </Panel>
    </Screen>
  );
}
