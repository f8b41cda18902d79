import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'role' | 'trailing'> {
  role: 'radio' | 'checkbox' | 'switch';
  isOn: boolean;
}

/** The whole row is the control, and its mark only shows the state. */
export function ChoiceRow({ role, isOn, ...row }: ChoiceRowProps): ReactNode {
  const palette = usePalette();
  const off = <View style={[styles.circle, { borderWidth: 1.5, borderColor: palette.grey }]} />;

  if (role === 'checkbox') {
    const tick = (
      <View style={[styles.circle, { backgroundColor: palette.brand }]}>
        <Icon name="tick" size={16} color={palette.onBrand} />
      </View>
    );
    return <Row {...row} role={role} aria-checked={isOn} leading={isOn ? tick : off} trailing={null} />;
  }

  const dot = <View style={[styles.circle, { borderWidth: 7, borderColor: palette.green }]} />;
  const toggle = (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? palette.brand : palette.grey,
          alignItems: isOn ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.circle, { backgroundColor: LIGHT.card }]} />
    </View>
  );
  return (
    <Row {...row} role={role} aria-checked={isOn} trailing={role === 'switch' ? toggle : isOn ? dot : off} />
  );
}

const styles = StyleSheet.create({
  circle: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: 15 },
});
