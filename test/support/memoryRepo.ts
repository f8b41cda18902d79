import type { StoredDocument } from '@/domain/ledger/document';
import type { Repo } from '@/services/Repo';

export interface MemoryDisk {
  document?: StoredDocument;
  failsReads?: boolean;
  failsWrites?: boolean;
}

export function createMemoryRepo(disk: MemoryDisk = {}): Repo {
  let isWritable = false;

  async function write(document: StoredDocument): Promise<void> {
    if (disk.failsWrites) throw new Error('The disk is full');
    disk.document = document;
    isWritable = true;
  }
  const save = (document: StoredDocument): Promise<void> =>
    isWritable ? write(document) : Promise.reject(new Error('Not loaded'));

  return {
    async load() {
      isWritable = !disk.failsReads;
      if (disk.failsReads) return { kind: 'unreadable' };
      return disk.document ? { kind: 'found', document: disk.document } : { kind: 'empty' };
    },
    save,
    wipe: save,
    sweep: () => Promise.resolve(),
    recover: write,
  };
}
