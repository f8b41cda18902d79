import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TARGET } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Card } from './Card';

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -100,
  End: 100,
};

export function stepProgress(progress: number, step: number): number {
  return Math.min(Math.max(progress + step, 0), 100);
}

export function ProgressSlider({
  value,
  onChange,
}: {
  value: number;
  onChange(progress: number): void;
}): ReactNode {
  const palette = usePalette();
  // The slider's browser version has no keys of its own.
  const onKeyDown = (event: KeyboardEvent): void => {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onChange(stepProgress(value, step));
  };

  return (
    <Card style={{ paddingVertical: 4 }}>
      <Slider
        // The native slider does not map `aria-label`.
        accessibilityLabel="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value}
        minimumValue={0}
        maximumValue={100}
        step={1}
        value={value}
        onValueChange={(progress) => onChange(Math.round(progress))}
        minimumTrackTintColor={palette.brand}
        maximumTrackTintColor={palette.inset}
        thumbTintColor={palette.green}
        style={{ height: TARGET }}
        {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown })}
      />
    </Card>
  );
}
