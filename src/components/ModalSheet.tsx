import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Category } from '@/domain/item';
import { useAnnouncement } from '@/services/use-announcement';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { useRequiredContext } from '@/shared/use-required-context';
import { CategoryTile } from './CategoryTile';
import { IconButton } from './IconButton';
import { SetIsSheetOpenContext } from './SheetHost';
import { Typography } from './Typography';

export const IsInSheetContext = createContext(false);

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  category?: Category;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function ModalSheet({
  title,
  subtitle,
  category,
  onClose,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const setIsSheetOpen = useRequiredContext(SetIsSheetOpenContext, 'SetIsSheetOpenContext');
  const sheetRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    setIsSheetOpen(true);
    return () => {
      Keyboard.dismiss();
      setIsSheetOpen(false);
    };
  }, [setIsSheetOpen]);

  useEffect(() => {
    // A notification tap can navigate while the sheet is open.
    if (!isScreenFocused) onClose();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused, onClose]);

  function handleDismiss(): void {
    // An unmounted sheet reports the end of its exit animation, when another may already be open.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={[
        styles.sheet,
        {
          marginHorizontal: Math.max(0, width - size.content) / 2,
          backgroundColor: colors.surface,
        },
      ]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            {category && <CategoryTile category={category} />}
            <View style={styles.titles}>
              <Typography role="heading" variant="heading" isDense>
                {title}
              </Typography>
              {Boolean(subtitle) && (
                <Typography variant="small" tone="textSecondary" isDense>
                  {subtitle}
                </Typography>
              )}
            </View>
            <IconButton
              icon={X}
              tone="text"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own backdrop, handle and background announce themselves in English.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetHandle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  handle: {
    alignSelf: 'center',
    width: size.tile,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  titles: { flex: 1, marginRight: -spacing.md },
});
