import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { MARGIN, RADIUS } from '@/theme/shape';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touch } from './Touch';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  isOnCard?: boolean;
}

/** Paper's chip is 36 high and tells a browser nothing of its state, so the touch is around it. */
export function Chip({
  label,
  name,
  icon,
  onPress,
  role = 'button',
  isOn = false,
  isOnCard,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const color = isOn ? palette.page : palette.text;
  const backgroundColor = isOn ? palette.text : isOnCard ? palette.inset : palette.card;
  return (
    <Touch
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      style={styles.target}
    >
      <PaperChip
        accessibilityRole="none"
        icon={icon && (() => <Icon name={icon} size={17} color={color} />)}
        style={[styles.chip, { backgroundColor }]}
        textStyle={[TYPE.body, styles.chipText, icon && styles.afterIcon, { color }]}
      >
        {label}
      </PaperChip>
    </Touch>
  );
}

interface ChipsProps {
  label: string;
  isChoice?: boolean;
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Chips({ label, isChoice, scrolls, children }: ChipsProps): ReactNode {
  const chips = (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.chips, scrolls ? styles.line : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipChoice<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }): ReactNode {
  return (
    <Chips label={label} isChoice scrolls={scrolls}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isOn={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4, borderRadius: RADIUS.pill },
  chip: { borderRadius: RADIUS.pill, borderWidth: 0 },
  chipText: { marginVertical: 8, marginLeft: 11, marginRight: 11, minWidth: 22, textAlign: 'center' },
  afterIcon: { marginLeft: 5, marginRight: 12 },
  chips: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: MARGIN },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN },
});
