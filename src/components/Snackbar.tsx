import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { ENTERING_ANIMATION } from '@/shared/motion';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { selectVisibleNotice } from '@/store/app-store';
import { useActions, useAppState } from '@/store/store-context';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function Snackbar(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const notice = useAppState(selectVisibleNotice);
  const { undoLastChange } = useActions();
  if (!notice) return null;

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
    >
      <Typography variant="small" tone="onInverseSurface" style={styles.message}>
        {notice.message}
      </Typography>
      {notice.undoStockpile && (
        <Touchable role="button" onPress={undoLastChange} style={styles.action}>
          <Typography variant="smallBold" tone="inversePrimary" isDense>
            {t('common.undo')}
          </Typography>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: size.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
