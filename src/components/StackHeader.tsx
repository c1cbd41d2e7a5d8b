import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contentColumn, size, spacing } from '@/shared/theme';
import { useCloseScreen } from '@/shared/use-close-screen';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  isModal?: boolean;
}

/** The header of a pushed or modal screen. `children` is an optional trailing icon button. */
export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={closeScreen}
      />
      {title && (
        <Typography role="heading" variant="bodyBold" numberOfLines={2} isCentered isDense>
          {title}
        </Typography>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.header,
    paddingHorizontal: spacing.xs,
  },
  action: { width: size.touchTarget },
});
