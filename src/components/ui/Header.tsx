import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MARGIN } from '@/theme/shape';
import { IconButton } from './IconButton';
import { Inline, Stack } from './layout';
import { Caption } from './Text';
import { Title } from './Title';

export interface HeaderProps {
  title: string;
  caption?: string;
  onBack?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, caption, onBack, leading, actions }: HeaderProps): ReactNode {
  return (
    <Inline gap={12} style={styles.header}>
      {onBack ? <IconButton icon="back" label="Back" onPress={onBack} /> : leading}
      <Stack gap={0} fill>
        {caption ? <Caption lines={1}>{caption}</Caption> : null}
        <Title of="screen">{title}</Title>
      </Stack>
      <Inline>{actions}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: MARGIN, paddingTop: 16, paddingBottom: 12, minHeight: 76 },
});
