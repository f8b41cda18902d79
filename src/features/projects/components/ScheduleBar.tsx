import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useFormats } from '@/components/ui/formats';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/Text';
import type { Project } from '@/domain/ledger/types';
import { isOpen } from '@/domain/projects/freeLimit';
import { timeUsed } from '@/domain/projects/pace';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';

const HEIGHT = 12;

/** Progress, with a mark where today falls between the start and the deadline. */
export function ScheduleBar({ project }: { project: Project }): ReactNode {
  const palette = usePalette();
  const { inner, textScale } = useRoom();
  const { days, today } = useFormats();
  const { startDate, deadline, progress } = project;
  const width = inner - 4;
  const used = isOpen(project.status) ? timeUsed(project, today) : undefined;
  const labelWidth = 40 * textScale;

  return (
    <Stack gap={6}>
      {used !== undefined && (
        <Caption
          align="center"
          style={[
            styles.today,
            {
              width: labelWidth,
              marginLeft: Math.min(Math.max(used * width - labelWidth / 2, 0), width - labelWidth),
            },
          ]}
        >
          Today
        </Caption>
      )}
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuenow={progress}
        aria-valuemin={0}
        aria-valuemax={100}
      >
        <Bar
          progress={progress / 100}
          width={width}
          height={HEIGHT}
          borderWidth={0}
          borderRadius={HEIGHT / 2}
          color={palette.brand}
          unfilledColor={palette.inset}
          animated={false}
        />
        {used !== undefined && (
          <View style={[styles.mark, { left: used * (width - 2), backgroundColor: palette.text }]} />
        )}
      </View>
      <Inline spread wrap>
        <Caption>
          {startDate
            ? `${startDate > today ? 'Starts' : 'Started'} ${days.short(startDate)}`
            : 'No start date'}
        </Caption>
        <Caption>{deadline ? `Deadline ${days.short(deadline)}` : 'No deadline'}</Caption>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  today: { marginTop: -12, marginBottom: -2 },
  mark: { position: 'absolute', top: -3, width: 2, height: HEIGHT + 6, borderRadius: 1 },
});
