import { useState } from 'react';
import type { Command } from '@/domain/ledger/command';
import { useStore } from '@/store/hooks';
import { runCommand, type Done } from './runCommand';

export function useRun(): (command: Command, done: Done) => Promise<boolean> {
  const store = useStore();
  return (command, done) => runCommand(store, command, done);
}

export interface Saver {
  /** Runs the command and then `leave`. However often Save is tapped, it succeeds once. */
  save(command: Command, done: Done, leave: () => void): Promise<void>;
  isTaken(): boolean;
}

export function useSaver(): Saver {
  const store = useStore();
  const [saver] = useState((): Saver => {
    let isTaken = false;
    return {
      isTaken: () => isTaken,
      async save(command, done, leave) {
        if (isTaken) return;
        isTaken = true;
        if (await runCommand(store, command, done)) leave();
        else isTaken = false;
      },
    };
  });
  return saver;
}
