import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EXITING_ANIMATION } from '@/shared/motion';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { useBackButton } from '@/shared/use-back-button';
import { useRequiredContext } from '@/shared/use-required-context';
import { SetIsSheetOpenContext } from './SheetHost';

export const IsInSheetContext = createContext(false);

interface ModalSheetProps extends PropsWithChildren {
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it.
 * `children` reach the portal one render late, so the state of an input must live inside them.
 */
export function ModalSheet({ onClose, children }: ModalSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const setIsSheetOpen = useRequiredContext(SetIsSheetOpenContext, 'SetIsSheetOpenContext');
  useBackButton(true, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
    return () => {
      Keyboard.dismiss();
      setIsSheetOpen(false);
    };
  }, [setIsSheetOpen]);

  useEffect(() => {
    // A notification tap can navigate while the sheet is open.
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  // BottomSheetModal is not used: it stays on screen if it unmounts before it has opened.
  return (
    <Portal>
      <Animated.View exiting={EXITING_ANIMATION} style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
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
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              onAccessibilityEscape={onClose}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
            >
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

// The library's own backdrop, handle and background announce themselves in English.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel=""
      accessibilityHint={t('common.close')}
      onPress={() => Keyboard.dismiss()}
      // With the keyboard open, a press only dismisses the keyboard and keeps the input.
      pressBehavior={isKeyboardVisible ? 'collapse' : 'close'}
      accessibilityRole="none"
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
});
