import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touch } from './Touch';

export function Segments<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: palette.card }]}>
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="tab"
            aria-selected={isOn}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isOn && { backgroundColor: palette.text }]}>
              <Text color={isOn ? palette.page : palette.text}>{choice.label}</Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.tile, paddingHorizontal: 4 },
  target: { flexGrow: 1, paddingVertical: 4 },
  segment: { alignItems: 'center', paddingVertical: 9, paddingHorizontal: 4, borderRadius: RADIUS.tile - 3 },
});
