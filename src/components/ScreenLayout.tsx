import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, size, spacing, useColors } from '@/shared/theme';
import { Snackbar } from './Snackbar';
import { TaskFailureBanner } from './TaskFailureBanner';

interface ScreenLayoutProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Set inside the tab navigator, whose bar covers the bottom inset. */
  isTab?: boolean;
  /** Set when `children` is a list that scrolls by itself. */
  hasList?: boolean;
}

/** Owns the insets, scrolling, keyboard avoidance, footer, failure banner and snackbar. */
export function ScreenLayout({
  header,
  footer,
  floatingButton,
  isTab,
  hasList,
  children,
}: ScreenLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const uncoveredBottomInset = isTab || footer ? 0 : insets.bottom;
  const keyboardOffset = { opened: insets.bottom };

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isFocused && <TaskFailureBanner />}
      <View style={styles.fill}>
        {hasList ? (
          children
        ) : (
          <KeyboardAwareScrollView
            // Keeps the focused field, and the message below it, above the footer.
            bottomOffset={footerHeight + size.row}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: uncoveredBottomInset + spacing.lg },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        <KeyboardStickyView
          enabled={!isTab}
          offset={keyboardOffset}
          style={[styles.overlay, { bottom: uncoveredBottomInset + spacing.md }]}
        >
          {floatingButton}
          {isFocused && <Snackbar />}
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[
            styles.footer,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            },
          ]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md },
  overlay: { ...contentColumn, position: 'absolute', gap: spacing.md, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
});
