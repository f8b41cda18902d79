import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import type { Tone } from '@/theme/palette';
import { RADIUS } from '@/theme/shape';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import type { IconName } from './icons';

export interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status: always a word and an icon, never a colour alone. */
export function Badge({ label, icon, tone }: Look): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.wash[tone] }]}>
      <Icon name={icon} size={14} tone={tone} />
      <PaperBadge style={[styles.word, { color: palette[tone] }]}>{label}</PaperBadge>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingHorizontal: 7,
    borderRadius: RADIUS.pill,
  },
  word: {
    ...TYPE.badge,
    height: 'auto',
    alignSelf: 'center',
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
