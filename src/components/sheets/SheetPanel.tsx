import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type Text } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SHORT } from '@/theme/motion';
import { MARGIN } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from '../ui/IconButton';
import { Inline } from '../ui/layout';
import { Title } from '../ui/Title';

interface SheetPanelProps {
  title: string;
  /** Without it, the sheet cannot be dragged away. */
  close?(): void;
  hasCloseButton?: boolean;
  isTall?: boolean;
  children: ReactNode;
}

const RISE = 48;
const DRAG_TO_CLOSE = 80;

export function SheetPanel({ title, close, hasCloseButton, isTall, children }: SheetPanelProps): ReactNode {
  const palette = usePalette();
  const top = useRef<View>(null);
  const titleRef = useRef<Text>(null);
  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withTiming(0, SHORT));
    if (Platform.OS === 'web' && !document.activeElement?.closest('[role=dialog]:not([inert] *)'))
      top.current?.focus();
  }, [drop]);

  // A screen reader moves its focus automatically only for a native modal.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, SHORT.duration);
    return () => clearTimeout(timer);
  }, []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange(({ translationY }) => drop.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      close && translationY > DRAG_TO_CLOSE ? close() : drop.set(withTiming(0, SHORT)),
    );

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => close?.()}
      style={[styles.panel, isTall && styles.tall, { backgroundColor: palette.page }, position]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View ref={top} tabIndex={-1} style={styles.top}>
            <View style={[styles.handle, { backgroundColor: palette.grey }]} />
            <Inline spread>
              <Title ref={titleRef} of="sheet">
                {title}
              </Title>
              {close && hasCloseButton && <IconButton icon="close" label="Close" onPress={close} />}
            </Inline>
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  tall: { flex: 1 },
  top: {
    paddingLeft: MARGIN + 4,
    paddingRight: MARGIN,
    paddingBottom: 6,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: 10,
    marginBottom: 14,
    opacity: 0.35,
  },
});
