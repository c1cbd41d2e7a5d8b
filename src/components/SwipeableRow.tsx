import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ColorToken } from '@/shared/colors';
import { spacing, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ACTION_WIDTH = 104;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  /** `swipe` runs the action as the row opens. `press` reveals a button for it. */
  trigger: 'swipe' | 'press';
  onTrigger: () => void;
}

interface SwipeableRowProps extends PropsWithChildren {
  accessibilityLabel: string;
  onPress: () => void;
  action: SwipeAction | null;
  /** A control beside the row's content, which a screen reader reaches separately. */
  button: ReactNode;
  background?: ColorToken;
  isButtonBelow?: boolean;
}

export function SwipeableRow({
  accessibilityLabel,
  onPress,
  action,
  button,
  background = 'surface',
  isButtonBelow,
  children,
}: SwipeableRowProps): ReactNode {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderAction(swipeable: SwipeableMethods): ReactNode {
    // The empty view gives the gesture its width, and keeps a closed row cheap to mount.
    if (!action || !isSwiped) return <View style={styles.action} />;
    return (
      <Pressable
        aria-hidden
        onPress={() => {
          swipeable.close();
          action.onTrigger();
        }}
        style={[styles.action, { backgroundColor: colors.primary }]}
      >
        <Icon icon={action.icon} tone="onPrimary" />
        <Typography variant="label" tone="onPrimary" isDense>
          {action.label}
        </Typography>
      </Pressable>
    );
  }

  return (
    <ReanimatedSwipeable
      enabled={action !== null}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
      onSwipeableWillOpen={action?.trigger === 'swipe' ? action.onTrigger : undefined}
    >
      <View style={[!isButtonBelow && styles.row, { backgroundColor: colors[background] }]}>
        <Touchable
          role="button"
          aria-label={accessibilityLabel}
          accessibilityActions={action ? [{ name: 'swipe', label: action.label }] : []}
          onAccessibilityAction={action?.onTrigger}
          onPress={onPress}
          style={[styles.row, !isButtonBelow && styles.content]}
        >
          {children}
        </Touchable>
        {button}
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
