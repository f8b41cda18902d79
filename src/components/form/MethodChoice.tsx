import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { METHODS, type Method } from '@/domain/ledger/types';
import { METHOD_NAMES } from '@/domain/ledger/words';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function MethodChoice({
  value,
  onChange,
}: {
  value: Method;
  onChange(method: Method): void;
}): ReactNode {
  const palette = usePalette();
  const { isNarrow } = useRoom();
  return (
    <View role="radiogroup" aria-label="Method" style={styles.methods}>
      {METHODS.map((method) => {
        const isOn = method === value;
        const color = isOn ? palette.page : palette.text;
        return (
          <Touch
            key={method}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(method)}
            style={[styles.method, { backgroundColor: isOn ? palette.text : palette.card }]}
          >
            {!isNarrow && <Icon name={method === 'other' ? 'more' : method} size={18} color={color} />}
            <Text color={color}>{METHOD_NAMES[method]}</Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  methods: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  method: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    borderRadius: RADIUS.tile,
  },
});
