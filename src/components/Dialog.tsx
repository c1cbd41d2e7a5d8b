import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radius, spacing, useColors } from '@/shared/theme';

const DIALOG_WIDTH = 352;

/** A centered card that is open while it is mounted. `onClose` must unmount it. */
export function Dialog({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal transparent animationType={isMotionReduced ? 'none' : 'fade'} onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={[styles.card, { backgroundColor: colors.surface }]}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xxxl },
  card: { flexGrow: 0, width: '100%', maxWidth: DIALOG_WIDTH, borderRadius: radius.card },
});
