import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { MARGIN, RADIUS } from '@/theme/shape';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touch } from './Touch';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  isOnCard?: boolean;
  onPlaced?(x: number): void;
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
  onPlaced,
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
      onLayout={onPlaced && (({ nativeEvent }) => onPlaced(nativeEvent.layout.x))}
      style={styles.target}
    >
      <PaperChip
        accessibilityRole="none"
        importantForAccessibility="no-hide-descendants"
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
  /** Where along that line the chosen chip starts, to bring it into sight. */
  chosenAt?: number;
  children: ReactNode;
}

export function Chips({ label, isChoice, scrolls, chosenAt = 0, children }: ChipsProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { column } = useRoom();
  useEffect(
    () => scroller.current?.scrollTo({ x: Math.max(chosenAt - column / 2, 0), animated: false }),
    [chosenAt, column],
  );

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
      ref={scroller}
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
  const [starts, setStarts] = useState<Record<number, number>>({});
  return (
    <Chips
      label={label}
      isChoice
      scrolls={scrolls}
      chosenAt={starts[choices.findIndex((choice) => choice.value === value)]}
    >
      {choices.map((choice, at) => (
        <Chip
          onPlaced={scrolls ? (x) => setStarts((known) => ({ ...known, [at]: x })) : undefined}
          key={choice.label}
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
