/** Illustration colors. They are the same in both themes. */
export const PALETTE = {
  outline: '#4A3524',
  acorn: '#E9B57C',
  acornShadow: '#D39A5E',
  coral: '#F0907A',
  mouth: '#B5473A',
  yellow: '#FFD15E',
  amber: '#F5B93A',
  highlight: '#FFF1C4',
  mint: '#5FBF9B',
  green: '#24664E',
  lime: '#A9D369',
  blue: '#3E8FB3',
  skyBlue: '#8CCBE6',
  paleBlue: '#D5EEF8',
  wood: '#D9A66B',
  paleWood: '#E9C08D',
  cardboard: '#F2D9B0',
  metal: '#F1EFEA',
  white: '#FFFFFF',
  ground: '#B9A583',
} as const;

export const OUTLINE = {
  stroke: PALETTE.outline,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
