import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { offerActions } from '@/components/sheets/choose';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useGo } from '@/flows/useGo';
import { MARGIN, RADIUS, SHADOW } from '@/theme/shape';
import { FONTS } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import type { TabRoutes } from './routes';

export const TAB_BAR_HEIGHT = 74;

type TabName = keyof TabRoutes;

const TAB_SYMBOLS: Record<TabName, IconName> = {
  Dashboard: 'dashboard',
  Projects: 'project',
  Payments: 'wallet',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const go = useGo();
  const isTight = useRoom().column < 360;
  const current = state.routes[state.index]?.name;

  const add = (): Promise<void> =>
    current === 'Projects'
      ? go.newProject()
      : offerActions('Add', [
          {
            label: 'Record receipt',
            detail: 'Money that has arrived',
            icon: 'moneyIn',
            tone: 'green',
            value: () => go.to('ReceiptEditor'),
          },
          {
            label: 'Add due',
            detail: 'Money that you expect',
            icon: 'due',
            tone: 'amber',
            value: () => go.to('DueEditor'),
          },
          {
            label: 'New project',
            detail: 'A job for a client',
            icon: 'project',
            tone: 'blue',
            value: () => go.newProject(),
          },
        ]);

  const half = (names: TabName[]): ReactNode => (
    <View role="tablist" style={[styles.half, { padding: isTight ? 3 : 5, backgroundColor: palette.bar }]}>
      {names.map((name) => {
        const isOn = name === current;
        const color = isOn ? palette.onBrand : palette.idleTab;
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={isOn}
            onPress={() => navigation.navigate(name, {})}
            style={[styles.tab, isOn && { backgroundColor: palette.brand }]}
          >
            <Icon name={TAB_SYMBOLS[name]} color={color} />
            <Text
              type="tab"
              color={color}
              allowFontScaling={false}
              style={[isOn && !isTight && { fontFamily: FONTS.bold }, isTight && styles.tightLabel]}
            >
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          gap: isTight ? 3 : 6,
          paddingHorizontal: isTight ? 4 : 12,
          paddingBottom: Math.max(insets.bottom, 12),
        },
      ]}
    >
      <LinearGradient colors={[`${palette.page}00`, palette.page]} locations={[0, 0.4]} style={styles.fade} />
      {half(['Dashboard', 'Projects'])}
      <Touch
        aria-label={current === 'Projects' ? 'New project' : 'Add'}
        onPress={add}
        style={[styles.add, { width: isTight ? 46 : 56, backgroundColor: palette.brand }]}
      >
        <Icon name="add" size={26} color={palette.onBrand} />
      </Touch>
      {half(['Payments', 'Settings'])}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Keeps scraps of the list from showing between the bar's parts.
  fade: { position: 'absolute', top: -MARGIN, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  half: { flex: 1, flexDirection: 'row', borderRadius: 26, boxShadow: SHADOW },
  tab: { flexGrow: 1, height: 52, alignItems: 'center', gap: 1, borderRadius: 21 },
  tightLabel: { letterSpacing: -0.4 },
  add: { aspectRatio: 1, alignItems: 'center', borderRadius: RADIUS.pill, boxShadow: SHADOW },
});
