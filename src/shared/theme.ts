import { useColorScheme } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { tile: 12, control: 16, card: 24, full: 999 } as const;

/** Heights are minimums, so that controls grow with their text. */
export const size = {
  chip: 40,
  tile: 40,
  touchTarget: 48,
  control: 52,
  header: 56,
  row: 64,
  content: 560,
} as const;

export const fontFamily = { medium: 'PretendardJP-Medium', bold: 'PretendardJP-Bold' } as const;

export const textStyles = {
  display: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 28 },
  label: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Centers content between the screen margins and limits its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

export const MOTION_DURATION_MS = 200;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
