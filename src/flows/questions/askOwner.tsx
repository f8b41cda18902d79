import { DueTermsList } from '@/components/DueTermsList';
import { confirm } from '@/components/sheets/confirm';
import { openSheet } from '@/components/sheets/sheetStack';
import { dayFormat } from '@/domain/days/dayFormat';
import type { Consent, Question } from '@/domain/ledger/questions';
import type { Minor } from '@/domain/money/amount';
import { moneyFormat, type MoneyFormat } from '@/domain/money/moneyFormat';
import { countOf } from '@/domain/text/phrases';
import type { Store } from '@/store/store';
import { requirePro } from '../pro/requirePro';
import { CancellationSheet } from './CancellationSheet';
import { describeDeletion } from './describeDeletion';
import { KnockOns } from './KnockOns';
import { NewDeadlineSheet } from './NewDeadlineSheet';
import { OverpaymentSheet } from './OverpaymentSheet';

export function stillOwed(owed: Minor, money: MoneyFormat): string {
  return owed > 0 ? `${money.format(owed)} is still owed.` : 'Nothing is owed.';
}

/** Puts a command's question to the owner. Resolves to nothing if they back out. */
export async function askOwner(question: Question, store: Store): Promise<Consent | undefined> {
  const { locale, ledger, today } = store.state.getState();
  const money = moneyFormat(locale, ledger.settings);
  const answer = async (
    name: keyof Consent,
    confirmation: Parameters<typeof confirm>[0],
  ): Promise<Consent | undefined> => {
    const said = await confirm(confirmation);
    return said === undefined ? undefined : { [name]: said };
  };

  switch (question.kind) {
    case 'overpayment':
      return openSheet((close) => <OverpaymentSheet overpayment={question} close={close} />);
    case 'cancellation':
      return openSheet((close) => <CancellationSheet {...question} close={close} />);
    case 'newDeadline':
      return openSheet((close) => <NewDeadlineSheet {...question} close={close} />);
    case 'projectLimit':
      return (await requirePro(store, 'projects')) ? {} : undefined;
    case 'deletion':
      return answer('deletion', {
        ...describeDeletion(question, money),
        yes: `Delete ${question.subject}`,
        isDestructive: true,
        children: <KnockOns knockOns={question.knockOns} />,
      });
    case 'knockOn':
      return answer('knockOn', {
        title: 'This changes another due',
        detail: 'Credit that was moved between them goes back.',
        yes: 'Confirm',
        children: <KnockOns knockOns={question.knockOns} />,
      });
    case 'repeatReceipt':
      return answer('repeatReceipt', {
        title: 'Is this a repeat?',
        detail: `${question.label} already has a receipt of ${money.format(question.earlier.amount)} on ${dayFormat(locale, today).short(question.earlier.receivedOn)}. Save this one only if the money came twice.`,
        yes: 'Save it anyway',
      });
    case 'stillOwed':
      return answer('stillOwed', {
        title: `Is the ${money.format(question.amount)} still owed?`,
        detail: `If it is, ${question.label} opens again for that amount. If not, it is waived.`,
        yes: 'Still owed',
        no: 'No longer owed',
      });
    case 'extendToPlan':
      return answer('extendToPlan', {
        title: `${question.action === 'change' ? 'Change' : 'Delete'} the later dues too?`,
        detail: `This due’s plan has ${countOf(question.laterDues.length, 'later due')} with nothing paid${question.action === 'change' ? ', which would become' : ''}:`,
        children: <DueTermsList dues={question.laterDues} />,
        yes: 'This and later',
        no: 'Only this one',
      });
    case 'matchDue':
      return answer('matchDue', {
        title: question.amount > 0 ? 'Lower the due to match?' : 'Remove its due too?',
        detail: `${question.due.label} took its amount from this receipt. If it stays as it is, ${money.format(question.due.amount - question.amount)} will be owed.`,
        yes: question.amount > 0 ? 'Lower the due' : 'Remove the due',
        no: 'Keep the due',
      });
    case 'completion':
      return answer('fillProgress', {
        title: 'Set progress to 100%?',
        detail: `${question.project.name} will be Completed. ${stillOwed(question.owed, money)}`,
        yes: 'Set to 100%',
        no: `Keep ${question.project.progress}%`,
      });
    case 'fullProgress': {
      const detail = `${question.project.name} has reached 100%. ${stillOwed(question.owed, money)}`;
      // This is only an offer: backing out of it still saves the progress.
      return {
        markCompleted:
          (await confirm({ title: 'Mark it Completed?', detail, yes: 'Mark Completed', no: 'Not yet' })) ===
          true,
      };
    }
    case 'mergeClients':
      return answer('mergeClients', {
        title: 'Merge these clients?',
        detail: `${question.from} and ${question.into} become one client with ${countOf(question.projects, 'project')}.`,
        yes: 'Merge',
      });
  }
}
