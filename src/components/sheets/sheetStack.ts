import type { ReactNode } from 'react';
import { create } from 'zustand';
import { hideToast } from '../ui/toasts';
import { takeFocus } from './sheetKeys';

/** With no answer, the sheet was dismissed. */
export type Close<Answer> = (answer?: Answer) => void;

export interface OpenSheet {
  key: number;
  content: ReactNode;
  dismiss(): void;
  hasTyping?: boolean;
}

export const useSheetStack = create<readonly OpenSheet[]>(() => []);

let opened = 0;

/** Shows a bottom sheet over any that are open, and resolves with its answer. */
export function openSheet<Answer>(
  render: (close: Close<Answer>) => ReactNode,
  { isDismissible = true } = {},
): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const key = (opened += 1);
    const returnFocus = takeFocus();
    const close: Close<Answer> = (answer) => {
      useSheetStack.setState((sheets) => sheets.filter((sheet) => sheet.key !== key), true);
      returnFocus();
      resolve(answer);
    };
    hideToast();
    useSheetStack.setState(
      (sheets) => [...sheets, { key, content: render(close), dismiss: () => isDismissible && close() }],
      true,
    );
  });
}

export function dismissSheets(): void {
  useSheetStack.getState().forEach((sheet) => sheet.dismiss());
}

/** Only the top sheet can be typed in. If none is open, this does nothing. */
export function noteTyping(): void {
  const top = useSheetStack.getState().at(-1);
  if (top && !top.hasTyping)
    useSheetStack.setState((sheets) => [...sheets.slice(0, -1), { ...top, hasTyping: true }], true);
}
