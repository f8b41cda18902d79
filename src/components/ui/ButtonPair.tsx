import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme/shape';
import { Button, type Action } from './Button';

export interface MainAction extends Action {
  look?: 'brand' | 'danger' | 'card';
  isBusy?: boolean;
}

/** Side by side while both labels fit, and else one over the other. */
export function ButtonPair({ other, main }: { other: Action; main: MainAction }): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.other}>
        <Button {...other} look="card" />
      </View>
      <View style={styles.main}>
        <Button {...main} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 2, maxWidth: '100%' },
});
