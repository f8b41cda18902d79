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
  isSaved(): boolean;
}

export function useSaver(): Saver {
  const store = useStore();
  const [saver] = useState((): Saver => {
    let stage: 'idle' | 'saving' | 'saved' = 'idle';
    return {
      isSaved: () => stage === 'saved',
      async save(command, done, leave) {
        if (stage !== 'idle') return;
        stage = 'saving';
        stage = (await runCommand(store, command, done)) ? 'saved' : 'idle';
        if (stage === 'saved') leave();
      },
    };
  });
  return saver;
}
