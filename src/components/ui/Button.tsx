import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { RADIUS, TARGET } from '@/theme/shape';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touch } from './Touch';
import { usePress } from './usePress';

export interface Action {
  label: string;
  /** For a screen reader, where the label alone does not say what it acts on. */
  name?: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends Action {
  look?: 'brand' | 'card' | 'inset' | 'danger';
  isSmall?: boolean;
  isBusy?: boolean;
}

/** Roughly the width of a bold letter, in ems. */
const LETTER = 0.58;

export function Button({
  label,
  name,
  icon,
  onPress,
  look = 'brand',
  isSmall,
  isBusy,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const press = usePress(() => isBusy || onPress());
  const { isNarrow, inner, textScale } = useRoom();
  const { ground, ink } = {
    brand: { ground: palette.brand, ink: palette.onBrand },
    card: { ground: palette.card, ink: palette.text },
    inset: { ground: palette.inset, ink: palette.text },
    danger: { ground: palette.red, ink: palette.page },
  }[look];
  const hasIcon = icon !== undefined && !isNarrow;
  // A button's label is one line, so very large text stops growing where it would be cut.
  const type = isSmall ? TYPE.strong : TYPE.heading;
  const fontSize = type.fontSize * Math.min(1, (inner - 24) / (label.length * LETTER * 15 * textScale));

  return (
    <PaperButton
      mode="contained"
      buttonColor={ground}
      textColor={ink}
      loading={isBusy}
      accessibilityLabel={name}
      icon={hasIcon ? () => <Icon name={icon} size={19} color={ink} /> : undefined}
      onPress={press}
      style={styles.button}
      contentStyle={{ minHeight: isSmall ? TARGET : 52 }}
      labelStyle={[type, { fontSize }, styles.label, (hasIcon || isBusy) && styles.afterIcon]}
    >
      {label}
    </PaperButton>
  );
}

/** Green words that act. With `isPill` they stand on a wash, as in a row. */
export function Link({ label, name, icon, onPress, isPill }: Action & { isPill?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <Touch aria-label={name} onPress={onPress} style={styles.target}>
      <View style={[styles.link, isPill && [styles.pill, { backgroundColor: palette.wash.green }]]}>
        {icon && <Icon name={icon} size={16} tone="green" />}
        <Text type="strong" tone="green">
          {label}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  label: { marginLeft: 12, marginRight: 12 },
  afterIcon: { marginLeft: 22, marginRight: 18 },
  target: { maxWidth: '100%' },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  pill: { minHeight: 34, paddingLeft: 10, paddingRight: 13, borderRadius: RADIUS.pill },
});
