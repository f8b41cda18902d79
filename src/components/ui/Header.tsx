import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BROWSER_TEXT_SCALE } from '@/theme/browserTextScale';
import { MARGIN } from '@/theme/shape';
import { useRoom } from '@/theme/useRoom';
import { IconButton } from './IconButton';
import { Inline, Stack } from './layout';
import { Caption, Text } from './Text';

export interface HeaderProps {
  title: string;
  caption?: string;
  onBack?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
}

const LONG_TITLE = 18;

export function Header({ title, caption, onBack, leading, actions }: HeaderProps): ReactNode {
  const { textScale, isNarrow } = useRoom();
  // The header never scrolls away, so it grows less than the text under it.
  const size = title.length > LONG_TITLE ? 18 : isNarrow ? 21 : 24;
  const fontSize = (size * Math.min(textScale, 1.3) * BROWSER_TEXT_SCALE) / textScale;
  return (
    <Inline gap={12} style={styles.header}>
      {onBack ? <IconButton icon="back" label="Back" onPress={onBack} /> : leading}
      <Stack gap={0} fill>
        {caption ? <Caption lines={1}>{caption}</Caption> : null}
        <Text
          type="title"
          role="heading"
          aria-level={1}
          lines={2}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {title}
        </Text>
      </Stack>
      <Inline>{actions}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: MARGIN, paddingTop: 16, paddingBottom: 12, minHeight: 76 },
});
