import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { ColorToken } from '@/shared/colors';
import { MOTION_DURATION_MS, useColors } from '@/shared/theme';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  percent: number;
  tone: ColorToken;
  accessibilityLabel: string;
  segmentCount?: number;
}

export function ProgressBar({
  percent,
  tone,
  accessibilityLabel,
  segmentCount = 1,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  // Bar animates only a change of progress, so it starts empty and fills after its first layout.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      onLayout={() => setHasLayout(true)}
    >
      <Bar
        progress={hasLayout ? percent / 100 : 0}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors[tone]}
        unfilledColor={colors.surfaceMuted}
        animated={hasLayout && !isMotionReduced}
        animationType="timing"
        animationConfig={{ duration: MOTION_DURATION_MS }}
      />
      <View style={styles.dividers}>
        {Array.from({ length: segmentCount - 1 }, (_, index) => (
          <View key={index} style={[styles.divider, { backgroundColor: colors.surface }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dividers: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  divider: { width: 2 },
});
