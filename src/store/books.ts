import type { StoreApi } from 'zustand/vanilla';
import { dayOf } from '@/domain/days/day';
import type { Asked, Command, Refused } from '@/domain/ledger/command';
import { emptyLedger, type DeviceState } from '@/domain/ledger/document';
import type { Consent } from '@/domain/ledger/questions';
import type { Ledger } from '@/domain/ledger/types';
import { ChangedElsewhere } from '@/services/Repo';
import type { Services } from '@/services/Services';
import { createQueue } from './queue';
import { createState, type State } from './state';

export type Saved = { kind: 'saved'; before: Ledger; after: Ledger };
export type Failed = { kind: 'failed'; cause: 'storage' | 'otherTab' | 'tooLate' };
export type Committed = Saved | Failed | Refused | Asked;

/** The only way to change what is stored. Each change is queued, saved, and only then published. */
export interface Books {
  services: Services;
  state: StoreApi<State>;
  commit(command: Command, consent?: Consent): Promise<Committed>;
  undo(change: Saved): Promise<Saved | Failed>;
  /** Replaces the ledger, also one that could not be read. */
  replace(ledger: Ledger): Promise<Saved | Failed>;
  /** Rejects if the ledger is empty but old records are still in storage. */
  wipe(): Promise<Saved | Failed>;
  /** Shares the queue, but never ends Undo. */
  updateDevice(change: Partial<DeviceState>): Promise<Saved | Failed>;
}

export function createBooks(services: Services): Books {
  const state = createState(services);
  const enqueue = createQueue();
  const { repo } = services;

  async function save(change: Partial<State>, write = repo.save): Promise<Saved | Failed> {
    const before = state.getState();
    const { ledger, device, phase } = { ...before, ...change };
    if (phase !== 'ready') return { kind: 'failed', cause: 'storage' };
    try {
      await write({ ledger, device });
    } catch (error) {
      return { kind: 'failed', cause: error instanceof ChangedElsewhere ? 'otherTab' : 'storage' };
    }
    state.setState(change);
    return { kind: 'saved', before: before.ledger, after: ledger };
  }

  return {
    services,
    state,
    commit: (command, consent = {}) =>
      enqueue(async () => {
        const { ledger, device } = state.getState();
        const now = services.now();
        const outcome = command(ledger, {
          now: now.toISOString(),
          today: dayOf(now),
          pro: device.proUnlocked,
          consent,
          newId: services.newId,
        });
        return outcome.kind === 'accepted' ? save({ ledger: outcome.ledger, undoTo: ledger }) : outcome;
      }),
    undo: ({ before, after }) =>
      enqueue(async () =>
        state.getState().ledger === after
          ? save({ ledger: before, undoTo: undefined })
          : { kind: 'failed', cause: 'tooLate' },
      ),
    replace: (ledger) =>
      enqueue(() => {
        const { phase, device, ledger: undoTo } = state.getState();
        if (phase === 'ready') return save({ ledger, undoTo });
        return save({ ledger, device: { ...device, onboardingDone: true }, phase: 'ready' }, repo.recover);
      }),
    wipe: () =>
      enqueue(async () => {
        const { ledger, device } = state.getState();
        const wiped = await save(
          {
            ledger: emptyLedger(ledger.settings.currency),
            device: { ...device, reminders: [], lastBackupAt: undefined },
            undoTo: undefined,
          },
          repo.wipe,
        );
        if (wiped.kind === 'saved') await repo.sweep();
        return wiped;
      }),
    updateDevice: (change) => enqueue(() => save({ device: { ...state.getState().device, ...change } })),
  };
}
