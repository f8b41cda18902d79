import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { standingOf, type Account } from '@/domain/payments/account';
import { capitalise, facts } from '@/domain/text/phrases';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { ClientTile } from './ClientTile';
import { STANDING_LOOKS } from './looks';
import { Amount } from './ui/Amount';
import { Badge } from './ui/Badge';
import { Link } from './ui/Button';
import { useFormats } from './ui/formats';
import { Inline, Stack } from './ui/layout';
import { Caption, Text } from './ui/Text';
import { Touch } from './ui/Touch';
import { TwoSides } from './ui/TwoSides';

export interface DueActions {
  onOpen(dueId: string): void;
  onRecord(dueId: string): void;
}

interface DueRowProps extends DueActions {
  account: Account;
  /** On its own project's screen, which need not be named again. */
  isInProject?: boolean;
}

const RECORD_BUTTON_WIDTH = 96;

/** Who owes it and for what. A project that is named after its client is said once. */
export function whoseDue({ project }: Account): string {
  return facts(project.client !== project.name && project.client, project.name);
}

export function cancelledMark({ project }: Account): string | false {
  return project.status === 'cancelled' && 'project cancelled';
}

export function whatArrived({ received, refunded, movedIn }: Account, money: MoneyFormat): string {
  return facts(
    received > 0 && `${money.format(received)} received`,
    refunded > 0 && `${money.format(refunded)} refunded`,
    movedIn > 0 && `${money.format(movedIn)} from credit`,
  );
}

export function RecordButton({
  account: { due },
  onRecord,
}: { account: Account } & Pick<DueActions, 'onRecord'>): ReactNode {
  return (
    <Link
      isPill
      icon="add"
      label="Record"
      name={`Record receipt for ${due.label}`}
      onPress={() => onRecord(due.id)}
    />
  );
}

export function DueRow({ account, isInProject, onOpen, onRecord }: DueRowProps): ReactNode {
  const palette = usePalette();
  const { isCramped, isNarrow, textScale } = useRoom();
  const { money, days, today } = useFormats();
  const { due, project, balance } = account;
  const standing = standingOf(account, today);
  const isPartSettled = balance > 0 && balance < due.amount;
  const progress =
    whatArrived(account, money) ||
    (isPartSettled ? `${money.format(due.amount - balance)} settled` : 'Nothing received');
  const remarks = facts(
    standing === 'overdue' && days.countdown(due.dueDate),
    !isInProject && isPartSettled && progress,
    balance === 0 && account.movedIn > 0 && `${money.format(account.movedIn)} from credit`,
    cancelledMark(account),
  );

  return (
    <View style={{ backgroundColor: palette.card }}>
      <Touch onPress={() => onOpen(due.id)} style={styles.row}>
        <Inline gap={12}>
          {!isInProject && <ClientTile name={project.client ?? project.name} />}
          <Stack fill gap={2}>
            <TwoSides figures={<DueFigure account={account} isInProject={isInProject} />}>
              <Text type="strong" lines={1}>
                {due.label}
              </Text>
              {isInProject ? (
                <Caption>{balance > 0 ? progress : `Balance ${money.format(0)}`}</Caption>
              ) : (
                <Caption lines={1}>{whoseDue(account)}</Caption>
              )}
            </TwoSides>
            {isNarrow && remarks ? <Caption>{capitalise(remarks)}</Caption> : null}
          </Stack>
        </Inline>
        <Inline
          gap={6}
          wrap={isCramped}
          style={
            balance > 0 && !isCramped && { minHeight: 34, paddingRight: RECORD_BUTTON_WIDTH * textScale }
          }
        >
          <Badge {...STANDING_LOOKS[standing]} />
          <Caption>{facts(days.short(due.dueDate), !isNarrow && remarks)}</Caption>
        </Inline>
      </Touch>
      {balance > 0 && (
        <View style={isCramped ? styles.recordBelow : styles.record}>
          <RecordButton account={account} onRecord={onRecord} />
        </View>
      )}
    </View>
  );
}

function DueFigure({
  account: { due, balance, received, credit, refunded },
  isInProject,
}: Pick<DueRowProps, 'account' | 'isInProject'>): ReactNode {
  const { money } = useFormats();
  if (balance > 0) {
    return (
      <>
        <Amount value={balance} />
        {isInProject && (
          <Caption>{balance < due.amount ? `left of ${money.format(due.amount)}` : 'left'}</Caption>
        )}
      </>
    );
  }
  return (
    <>
      <Amount value={received} tone={received > refunded ? 'green' : 'grey'} />
      {credit > 0 ? (
        <Caption tone="blue">{money.format(credit)} credit</Caption>
      ) : (
        <Caption>{refunded > 0 ? `${money.format(refunded)} refunded` : 'received'}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12, gap: 6, outlineOffset: -3 },
  record: { position: 'absolute', right: 14, bottom: 7 },
  recordBelow: { alignItems: 'flex-start', paddingHorizontal: 14, paddingBottom: 8 },
});
