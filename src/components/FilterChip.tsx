import type { ReactNode } from 'react';
import { Chip } from './ui/Chip';

interface FilterChipProps {
  /** What the chip offers while the filter is not set. Without it, the chip shows only when set. */
  label?: string;
  value?: string;
  onPick?(): void;
  onClear(): void;
}

export function FilterChip({ label, value, onPick, onClear }: FilterChipProps): ReactNode {
  if (value)
    return <Chip isOn icon="close" label={value} name={`Remove filter: ${value}`} onPress={onClear} />;
  return label && onPick ? <Chip icon="open" label={label} onPress={onPick} /> : null;
}
