import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Logo } from '@/components/Logo';
import { Button, Link } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MARGIN } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { DeadlinesPicture, DuesPicture, PrivacyPicture } from './pictures';

const PANELS = [
  {
    title: 'Keep every job on\u00a0schedule',
    text: 'See how far each project is, and which deadline comes next.',
    Picture: DeadlinesPicture,
  },
  {
    title: 'Know who still owes\u00a0you',
    text: 'Record money as it arrives, in part or in full. Every balance keeps itself right.',
    Picture: DuesPicture,
  },
  {
    title: 'Your books are yours\u00a0alone',
    text: 'No account and no server. The only copy of your data is on this phone.',
    Picture: PrivacyPicture,
  },
];

export function Tour({ onDone, onImport }: { onDone(): void; onImport(): void }): ReactNode {
  const palette = usePalette();
  const { column } = useRoom();
  const isStill = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);

  function settle(offset: number): void {
    const nearest = Math.round(offset / column);
    if (Math.abs(offset - nearest * column) < 1) setPage(nearest);
  }

  function advance(): void {
    if (page === PANELS.length - 1) return onDone();
    setPage(page + 1);
    pager.current?.scrollTo({ x: (page + 1) * column, animated: !isStill });
  }

  return (
    <Screen
      title="Paidmark"
      leading={<Logo size={34} />}
      actions={<Link label="Skip" onPress={onDone} />}
      footer={
        <Stack gap={2}>
          <Button label="Continue" onPress={advance} />
          <Stack align="center">
            <Link label="Import a backup" onPress={onImport} />
          </Stack>
        </Stack>
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={400}
        onScroll={({ nativeEvent }) => settle(nativeEvent.contentOffset.x)}
        onMomentumScrollEnd={({ nativeEvent }) => settle(nativeEvent.contentOffset.x)}
        style={styles.pager}
      >
        {PANELS.map(({ Picture, ...words }, at) => (
          <View
            key={words.title}
            aria-hidden={at !== page}
            style={{ width: column, paddingHorizontal: MARGIN }}
          >
            <Panel {...words}>
              <Picture />
            </Panel>
          </View>
        ))}
      </ScrollView>
      <Inline
        gap={6}
        accessible
        role="img"
        aria-label={`Panel ${page + 1} of ${PANELS.length}`}
        style={styles.dots}
      >
        {PANELS.map(({ title }, at) => (
          <View
            key={title}
            style={[
              styles.dot,
              { backgroundColor: palette.text },
              at === page ? styles.currentDot : styles.otherDot,
            ]}
          />
        ))}
      </Inline>
    </Screen>
  );
}

export function Panel({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { isCramped } = useRoom();
  return (
    <Stack gap={22}>
      {!isCramped && (
        <View
          aria-hidden
          style={[styles.picture, { minHeight: Math.min(height * 0.45, 400), backgroundColor: palette.lead }]}
        >
          {children}
        </View>
      )}
      <Stack style={styles.words}>
        <Text type="headline" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text type="input" tone="grey">
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -MARGIN },
  picture: { borderRadius: 32, padding: 20, justifyContent: 'center', overflow: 'hidden' },
  words: { paddingHorizontal: 6 },
  dots: { padding: 6 },
  dot: { height: 8, borderRadius: 4 },
  currentDot: { width: 26 },
  otherDot: { width: 8, opacity: 0.25 },
});
