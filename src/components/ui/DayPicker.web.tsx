import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FIRST_DAY, isDay, LAST_DAY } from '@/domain/days/day';
import { RADIUS, TARGET } from '@/theme/shape';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import type { DayPickerProps } from './DayPicker';

/** The browser's date input lies unseen over the day, and shows itself to someone who uses the keyboard. */
export function DayPicker({
  label,
  value = '',
  earliest = FIRST_DAY,
  latest = LAST_DAY,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  const palette = usePalette();
  const [isTyping, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<string>();

  return (
    <View style={{ minHeight: TARGET, justifyContent: 'center' }}>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={unfinished ?? value}
        min={earliest}
        max={latest}
        onChange={({ target }) => {
          setUnfinished(isDay(target.value) ? undefined : target.value);
          if (isDay(target.value)) onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          setUnfinished(undefined);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          padding: 12,
          border: 0,
          borderRadius: RADIUS.tile,
          cursor: 'pointer',
          opacity: isTyping ? 1 : 0,
          fontFamily: TYPE.input.fontFamily,
          fontSize: TYPE.input.fontSize,
          color: palette.text,
          background: palette.card,
          colorScheme: palette.isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
