import { showFailure, showToast } from '@/components/ui/toasts';
import type { Command } from '@/domain/ledger/command';
import type { Consent } from '@/domain/ledger/questions';
import { REFUSALS } from '@/domain/ledger/refusals';
import type { Ledger } from '@/domain/ledger/types';
import type { Failed, Saved } from '@/store/books';
import type { Store } from '@/store/store';
import { askOwner } from './questions/askOwner';

/** What a toast says happened. Settling a due earns a tick and a success haptic. */
export type Report = string | { text: string; isSettled: boolean };
export type Done = Report | ((ledger: Ledger) => Report);

const FAILURES: Record<Failed['cause'], string> = {
  storage: 'Couldn’t save, so nothing was changed. Free up some space and try again.',
  otherTab: 'Not saved: Paidmark was changed in another tab. Reload this one.',
  tooLate: 'Too late to undo: something has changed since.',
};

/** Shows a failure, and says whether there was none. */
export function wasSaved(result: Saved | Failed): result is Saved {
  if (result.kind === 'failed') showFailure(FAILURES[result.cause]);
  return result.kind === 'saved';
}

export function announce(store: Store, saved: Saved, report: Report): void {
  const { text, isSettled } = typeof report === 'string' ? { text: report, isSettled: false } : report;
  let isUndoing = false;
  async function undo(): Promise<void> {
    if (isUndoing) return;
    isUndoing = true;
    if (wasSaved(await store.undo(saved))) showToast({ text: 'Undone' });
  }
  store.services.haptic(isSettled ? 'settled' : 'saved');
  showToast({ text, mark: isSettled ? 'tick' : undefined, onUndo: undo });
}

/** Commits a command. If it has a question, asks the owner and runs it again with the answer. */
export async function runCommand(
  store: Store,
  command: Command,
  done: Done,
  consent: Consent = {},
): Promise<boolean> {
  const result = await store.commit(command, consent);
  if (result.kind === 'asked') {
    const answer = await askOwner(result.question, store);
    return answer !== undefined && runCommand(store, command, done, { ...consent, ...answer });
  }
  if (result.kind === 'refused') showFailure(REFUSALS[result.refusal]);
  else if (wasSaved(result)) announce(store, result, typeof done === 'function' ? done(result.after) : done);
  return result.kind === 'saved';
}
