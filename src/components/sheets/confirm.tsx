import type { ReactNode } from 'react';
import { Sheet } from './Sheet';
import { openSheet } from './sheetStack';

interface Message {
  title: string;
  detail: string;
  children?: ReactNode;
}

interface Confirmation extends Message {
  yes: string;
  /** A second answer. Without it there is only Cancel. */
  no?: string;
  isDestructive?: boolean;
}

/** Resolves to nothing if the owner backs out. */
export function confirm({ yes, no, isDestructive, ...message }: Confirmation): Promise<boolean | undefined> {
  return openSheet<boolean>((close) => (
    <Sheet
      {...message}
      close={close}
      action={{ label: yes, look: isDestructive ? 'danger' : 'brand', onPress: () => close(true) }}
      otherAction={no ? { label: no, onPress: () => close(false) } : undefined}
    />
  ));
}

export function explain(message: Message): Promise<void> {
  return openSheet<void>((close) => <Sheet {...message} close={close} />);
}

export function confirmDiscard(): Promise<boolean | undefined> {
  return confirm({
    title: 'Discard your changes?',
    detail: 'What you entered here has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    isDestructive: true,
  });
}
