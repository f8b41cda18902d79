import type { ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { usePalette } from '@/theme/usePalette';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Caption } from '../ui/Text';
import { Sheet } from './Sheet';
import { openSheet } from './sheetStack';

/** Time for the sheet to be drawn before work that holds the thread. */
const DRAW_MS = 50;

/** Shows long work in a sheet that stays until it is done. */
export async function withProgress<Result>(
  title: string,
  work: (report: (share: number) => void) => Promise<Result>,
): Promise<Result> {
  const progress = createStore(() => 0);
  let finish = (): void => undefined;
  void openSheet<void>(
    (close) => {
      finish = close;
      return <ProgressSheet title={title} progress={progress} />;
    },
    { isDismissible: false },
  );

  await new Promise((resolve) => setTimeout(resolve, DRAW_MS));
  return work((share) => progress.setState(Math.round(share * 100), true)).finally(finish);
}

function ProgressSheet({ title, progress }: { title: string; progress: StoreApi<number> }): ReactNode {
  const palette = usePalette();
  const percent = useStore(progress);
  return (
    <Sheet title={title}>
      <Card accessible role="progressbar" aria-label={title} aria-valuenow={percent}>
        <Meter
          height={10}
          parts={[{ size: Math.max(percent, 4), color: palette.brand }]}
          rest={100 - percent}
        />
        <Caption>{percent > 0 ? `${percent}% · ` : ''}Keep Paidmark open.</Caption>
      </Card>
    </Sheet>
  );
}
