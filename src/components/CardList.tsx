import { useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { LAYOUT_ANIMATION } from '@/shared/motion';
import { contentColumn, spacing } from '@/shared/theme';
import { type CardAppearance, CardListCell } from './CardListCell';

// Lets the last row scroll clear of the floating button and the snackbar.
const BOTTOM_CLEARANCE = 120;

// In screen heights. Few rows keep edits and filters fast; scrolling needs a larger buffer.
const TOP_WINDOW_SIZE = 2;
const SCROLLED_WINDOW_SIZE = 9;

export interface CardSection<Row> extends CardAppearance {
  rows: readonly Row[];
}

interface CardListProps<Row> {
  sections: readonly CardSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row, section: CardSection<Row>) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  isAnimated?: boolean;
}

/** A virtualized list that draws each section as one card. */
export function CardList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  scrollResetKey,
  isAnimated = true,
}: CardListProps<Row>): ReactNode {
  const listRef = useRef<FlatList>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );
  const cells = sections.flatMap((section) =>
    section.rows.map((row, rowIndex) => ({ section, row, rowIndex })),
  );

  return (
    <Animated.FlatList
      ref={listRef}
      data={cells}
      keyExtractor={({ row }) => getRowKey(row)}
      renderItem={({ item: { section, row, rowIndex } }) => (
        <CardListCell
          tone={section.tone}
          outerTitle={section.outerTitle}
          innerTitle={section.innerTitle}
          isAnimated={isAnimated}
          isFirst={rowIndex === 0}
          isLast={rowIndex === section.rows.length - 1}
        >
          {renderRow(row, section)}
        </CardListCell>
      )}
      ListHeaderComponent={<View style={styles.block}>{header}</View>}
      ListFooterComponent={<View style={styles.block}>{footer}</View>}
      itemLayoutAnimation={isAnimated ? LAYOUT_ANIMATION : undefined}
      skipEnteringExitingAnimations
      windowSize={isAtTop ? TOP_WINDOW_SIZE : SCROLLED_WINDOW_SIZE}
      onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y <= 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingBottom: BOTTOM_CLEARANCE },
  block: { gap: spacing.md, marginBottom: spacing.md },
});
