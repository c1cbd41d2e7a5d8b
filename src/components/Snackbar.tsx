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
  const { clearNotice, undoLastChange } = useActions();
  if (!notice) return null;

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
    >
      <Touchable
        role="button"
        accessibilityHint={t('common.close')}
        onPress={clearNotice}
        style={styles.message}
      >
        <Typography variant="small" tone="onInverseSurface">
          {notice.message}
        </Typography>
      </Touchable>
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
  message: { flex: 1, padding: spacing.lg },
  action: { minHeight: size.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
