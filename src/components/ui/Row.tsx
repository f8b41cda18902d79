import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Caption, Text } from './Text';
import { Touch, type TouchProps } from './Touch';

export interface RowProps extends Pick<TouchProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** What the row is set to, or its figure. It moves under the title when text is very large. */
  value?: ReactNode;
  /** In place of the chevron. `null` for nothing. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch. */
  action?: ReactNode;
  tone?: Tone;
  ground?: string;
  /** Owners' names can be long, and give way. */
  lines?: number;
  /** For the short rows of a form, which must share the screen with the keyboard. */
  isSlim?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  value,
  trailing,
  action,
  tone,
  ground,
  lines,
  isSlim,
  onPress,
  ...access
}: RowProps): ReactNode {
  const palette = usePalette();
  const { isCramped, isNarrow } = useRoom();
  const isCrowded = Boolean(action && value);
  const isStacked = isCramped || (isNarrow && isCrowded);
  const mostLines = lines && isCramped ? lines + 1 : lines;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'grey'} /> : leading}
      <View style={[styles.body, isStacked ? styles.stacked : styles.across]}>
        <View
          style={isStacked ? styles.fullWidth : typeof value === 'string' ? styles.beforeValue : styles.body}
        >
          <Text type={detail || tone ? 'strong' : 'body'} tone={tone} lines={mostLines}>
            {title}
          </Text>
          {detail ? (
            <Caption tone={tone} lines={mostLines}>
              {detail}
            </Caption>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <Text type="strong" lines={2} fill={!isStacked} align={isStacked ? undefined : 'right'}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing === undefined
        ? onPress && !action && <Icon name="next" size={18} tone={tone ?? 'grey'} />
        : trailing}
    </>
  );
  const stacksAction = isCramped && isCrowded && typeof value !== 'string';
  const mainStyle = [
    styles.main,
    stacksAction ? styles.fullWidth : styles.body,
    Boolean(action) && styles.beforeAction,
    isSlim && styles.slim,
  ];

  return (
    <View style={[!stacksAction && styles.row, { backgroundColor: ground ?? palette.card }]}>
      {onPress ? (
        <Touch onPress={onPress} style={mainStyle} {...access}>
          {content}
        </Touch>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action ? <View style={[styles.action, stacksAction && styles.actionBelow]}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  slim: { minHeight: 50, paddingVertical: 3 },
  beforeAction: { paddingRight: 10 },
  action: { paddingRight: 12, alignItems: 'flex-end' },
  actionBelow: { alignItems: 'flex-start', paddingLeft: 14, paddingBottom: 8 },
  body: { flex: 1, minWidth: 0 },
  beforeValue: { maxWidth: '68%' },
  fullWidth: { alignSelf: 'stretch' },
  across: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { alignItems: 'flex-start' },
});
