import { useWindowDimensions } from 'react-native';
import { size } from './theme';

export const MAX_TEXT_SCALE = 2;

/** The limit for tabs, badges, chips and headings, which have no room to grow further. */
export const MAX_DENSE_TEXT_SCALE = 1.3;

const MIN_SINGLE_ROW_WIDTH = 340;

/** True when a narrow screen or large text requires rows to stack their content. */
export function useIsStacked(minWidth = MIN_SINGLE_ROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, size.content) / fontScale < minWidth;
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_DENSE_TEXT_SCALE;
}
