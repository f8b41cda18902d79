import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';
import { SHORT } from '@/theme/motion';
import { DARK } from '@/theme/palette';
import { MARGIN, RADIUS, SHADOW } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface ToastContent {
  text: string;
  mark?: 'tick' | 'alarm';
  onUndo?(): void;
}

/** Clear of the tab bar and of pinned buttons, which stack when text is very large. */
const ABOVE_BOTTOM = { usual: 88, cramped: 156 };

/** The library's slide would carry Undo across Save and the tab bar, and take their taps. */
const IN_PLACE: ToastAnimationConfig = { type: 'timing', duration: 0 };

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'note',
    props: content,
    visibilityTime: content.onUndo || content.mark === 'alarm' ? 7000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(content.text);
}

export function showFailure(text: string): void {
  showToast({ text, mark: 'alarm' });
}

export function hideToast(): void {
  Toast.hide();
}

function Note({ text, mark, onUndo }: ToastContent): ReactNode {
  const palette = usePalette();
  const { column } = useRoom();
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, SHORT)), [opacity]);
  return (
    <Animated.View
      role="alert"
      style={[styles.note, { opacity, width: column - 2 * MARGIN, backgroundColor: palette.bar }]}
    >
      {mark && <Icon name={mark} color={mark === 'tick' ? DARK.green : DARK.red} />}
      <Text fill color={palette.onBar} style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        // With `cancelable`, the library's swipe handler captures any touch that moves more than 2 points.
        <Touch cancelable={false} onPress={onUndo}>
          <Text type="strong" color={DARK.green} align="right">
            Undo
          </Text>
        </Touch>
      )}
    </Animated.View>
  );
}

// The library keeps a hidden toast mounted, where its Undo could still be reached.
const CONFIG: ToastConfig = {
  note: ({ isVisible, props }) => isVisible && <Note {...(props as ToastContent)} />,
};

export function Toasts(): ReactNode {
  const insets = useSafeAreaInsets();
  const { isCramped } = useRoom();
  // The container tracks the keyboard: `avoidKeyboard` is iOS-only, and `bottomOffset` is read once per toast.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, keyboardHeight) }]}>
      <Toast
        config={CONFIG}
        type="note"
        position="bottom"
        animationConfig={IN_PLACE}
        avoidKeyboard={false}
        bottomOffset={ABOVE_BOTTOM[isCramped ? 'cramped' : 'usual']}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: MARGIN,
    borderRadius: RADIUS.tile,
    boxShadow: SHADOW,
  },
  text: { paddingVertical: 10 },
});
