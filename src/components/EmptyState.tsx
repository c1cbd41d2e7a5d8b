import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { Scene, type SceneName } from './artwork/Scene';
import { Typography } from './Typography';

const MAX_SCENE_HEIGHT = 240;

// The scene's share of the window height.
const HEIGHT_RATIO = 0.27;
const COMPACT_HEIGHT_RATIO = 0.17;

interface EmptyStateProps extends PropsWithChildren {
  scene: SceneName;
  title: string;
  message: string;
  /** Uses a smaller scene and only the height that it needs, for when content follows. */
  isCompact?: boolean;
}

/** An illustration with a title and a message. `children` are the actions below them. */
export function EmptyState({
  scene,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const sceneHeight =
    (height * (isCompact ? COMPACT_HEIGHT_RATIO : HEIGHT_RATIO)) / Math.max(1, fontScale);
  return (
    <View style={[styles.container, !isCompact && styles.centered]}>
      <View style={styles.introduction}>
        <Scene name={scene} height={Math.min(MAX_SCENE_HEIGHT, sceneHeight)} />
        <Typography role="heading" variant="title" isCentered>
          {title}
        </Typography>
        <Typography tone="textSecondary" isCentered>
          {message}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
