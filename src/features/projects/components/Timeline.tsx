import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LOOKS } from '@/components/looks';
import type { Look } from '@/components/ui/Badge';
import { Link } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useFormats, type Formats } from '@/components/ui/formats';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import { TwoSides } from '@/components/ui/TwoSides';
import type { Bundle } from '@/domain/ledger/types';
import { METHOD_NAMES, STATUS_NAMES } from '@/domain/ledger/words';
import type { TimelineEntry } from '@/domain/projects/timeline';
import { countOf, facts } from '@/domain/text/phrases';
import { useGo, type Go } from '@/flows/useGo';
import { usePalette } from '@/theme/usePalette';
import { correctChange } from './CorrectionSheet';

const AT_A_TIME = 40;

function describe(entry: TimelineEntry, { money, days }: Formats): Look & { detail?: string } {
  switch (entry.kind) {
    case 'status': {
      const { from, to, note } = entry.change;
      const time = entry.isCurrent
        ? entry.days > 0
          ? `${countOf(entry.days, 'day')} so far`
          : 'Since today'
        : entry.days > 0
          ? countOf(entry.days, 'day')
          : 'Less than a day';
      return {
        ...STATUS_LOOKS[to],
        label: from ? `${STATUS_NAMES[from]} to ${STATUS_NAMES[to]}` : `Started as ${STATUS_NAMES[to]}`,
        detail: facts(time, note),
      };
    }
    case 'progress': {
      const { from, to, note } = entry.change;
      return {
        icon: 'progress',
        tone: 'green',
        label: from === to ? `Progress stays at ${to}%` : `Progress ${from}% to ${to}%`,
        detail: note,
      };
    }
    case 'deadline': {
      const [from, to] = [entry.change.from, entry.change.to].map((day) => day && days.short(day));
      const words =
        from && to
          ? { label: 'Deadline moved', detail: `From ${from} to ${to}` }
          : to
            ? { label: 'Deadline set', detail: `To ${to}` }
            : { label: 'Deadline removed', detail: `It was ${from}` };
      return { icon: 'calendar', tone: 'amber', ...words };
    }
    case 'milestone':
      return { icon: 'flag', tone: 'violet', label: entry.milestone.title, detail: 'Milestone done' };
    case 'receipt':
      return {
        icon: 'moneyIn',
        tone: 'green',
        label: `Received ${money.format(entry.receipt.amount)}`,
        detail: facts(entry.label, METHOD_NAMES[entry.receipt.method]),
      };
    case 'refund':
      return {
        icon: 'moneyOut',
        tone: 'amber',
        label: `Refunded ${money.format(entry.refund.amount)}`,
        detail: entry.label,
      };
  }
}

export function Timeline({
  bundle,
  entries,
}: {
  bundle: Bundle;
  entries: readonly TimelineEntry[];
}): ReactNode {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Card gap={0} style={styles.card}>
      {entries.slice(0, shown).map((entry, at) => (
        <Entry
          key={`${entry.kind} ${entry.id}`}
          bundle={bundle}
          entry={entry}
          isLast={at === entries.length - 1}
        />
      ))}
      {entries.length > shown && (
        <Stack align="center">
          <Link label="Show earlier" onPress={() => setShown(shown + AT_A_TIME)} />
        </Stack>
      )}
    </Card>
  );
}

function Entry({
  bundle,
  entry,
  isLast,
}: {
  bundle: Bundle;
  entry: TimelineEntry;
  isLast: boolean;
}): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const formats = useFormats();
  const { icon, tone, label, detail } = describe(entry, formats);
  const content = (
    <>
      <Stack gap={2} align="center">
        <Tile isRound size={32} icon={icon} tone={tone} />
        {!isLast && <View style={[styles.thread, { backgroundColor: palette.inset }]} />}
      </Stack>
      <Stack fill style={styles.words}>
        <TwoSides figures={<Caption>{formats.days.short(entry.day)}</Caption>}>
          <Text type="strong">{label}</Text>
          {detail ? <Caption>{detail}</Caption> : null}
        </TwoSides>
      </Stack>
    </>
  );

  const onPress = actionOf(entry, bundle, label, go);
  return onPress ? (
    <Touch onPress={onPress} style={styles.entry}>
      {content}
    </Touch>
  ) : (
    <View style={styles.entry}>{content}</View>
  );
}

function actionOf(entry: TimelineEntry, bundle: Bundle, label: string, go: Go): (() => void) | undefined {
  switch (entry.kind) {
    case 'status':
      return () => correctChange(bundle, entry.change, label);
    case 'receipt':
      return () => go.to('ReceiptEditor', { receiptId: entry.id });
    case 'refund':
      return () => go.to('DueEditor', { dueId: entry.refund.paymentDueId });
    default:
      return undefined;
  }
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  entry: { flexDirection: 'row', gap: 12, minHeight: 46 },
  words: { paddingBottom: 13 },
  thread: { flex: 1, width: 2, marginBottom: 2 },
});
