import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { OUTLINE, PALETTE } from './palette';

export type MascotMood = 'neutral' | 'happy' | 'worried' | 'shopping';

const OPEN_EYES = (
  <G stroke="none">
    <Ellipse cx={47} cy={70} rx={3.6} ry={4.6} fill={PALETTE.outline} />
    <Ellipse cx={73} cy={70} rx={3.6} ry={4.6} fill={PALETTE.outline} />
    <Circle cx={48.2} cy={68.3} r={1.3} fill={PALETTE.white} />
    <Circle cx={74.2} cy={68.3} r={1.3} fill={PALETTE.white} />
  </G>
);

const POSES: Record<MascotMood, { armsPath: string; details: ReactNode }> = {
  neutral: {
    armsPath: 'M30 78 21 88M90 76l12-8',
    details: (
      <>
        {OPEN_EYES}
        <Path d="M54.5 79q5.5 6 11 0" />
      </>
    ),
  },
  happy: {
    armsPath: 'M30 77 16 66M90 77l14-11',
    details: (
      <>
        <Path d="M42.5 71q4.5-6 9 0M68.5 71q4.5-6 9 0" />
        <Path d="M53 77.5h14q-1 10-7 10t-7-10z" fill={PALETTE.mouth} />
        <Path
          d="M12 22q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8zM108 20q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
          fill={PALETTE.mint}
          stroke="none"
        />
      </>
    ),
  },
  worried: {
    armsPath: 'M30 78 23 90M90 78l7 12',
    details: (
      <>
        {OPEN_EYES}
        <Path d="M55 83q5-5 10 0" />
        <Path d="m41.5 63.5 8-2.5M78.5 63.5l-8-2.5" strokeWidth={2.2} />
        <Path
          d="M106 60q7 10 0 12t0-12z"
          fill={PALETTE.skyBlue}
          stroke={PALETTE.blue}
          strokeWidth={2}
        />
      </>
    ),
  },
  shopping: {
    armsPath: 'M30 76 18 68M89 76l9 3',
    details: (
      <>
        {OPEN_EYES}
        <Path d="M54 78h12q-1 8-6 8t-6-8z" fill={PALETTE.mouth} />
        <Path d="M89 91q1-14 10-14t10 14" />
        <Path d="M83 91h32l-4 18H87z" fill={PALETTE.mint} />
        <Path d="M94 97v6M104 97v6" strokeWidth={2.2} />
      </>
    ),
  },
};

/** The mascot as an SVG group that spans 120 × 120 units. */
export function MascotFigure({ mood }: { mood: MascotMood }): ReactNode {
  const { armsPath, details } = POSES[mood];
  return (
    <G {...OUTLINE} fill="none">
      <Ellipse cx={47} cy={111} rx={9} ry={5} fill={PALETTE.green} />
      <Ellipse cx={73} cy={111} rx={9} ry={5} fill={PALETTE.green} />
      <Path d={armsPath} strokeWidth={12} />
      <Path d={armsPath} stroke={PALETTE.acorn} strokeWidth={6} />
      <Path d="M27 52c-4 28 8 50 27 55l6 4 6-4c19-5 31-27 27-55z" fill={PALETTE.acorn} />
      <G stroke="none">
        <Path d="M29 56h62v4q-31 3-62 0z" fill={PALETTE.acornShadow} />
        <Ellipse cx={38.5} cy={79} rx={5.5} ry={3.5} fill={PALETTE.coral} />
        <Ellipse cx={81.5} cy={79} rx={5.5} ry={3.5} fill={PALETTE.coral} />
      </G>
      <Path d="M60 17q-1-7 4-11" strokeWidth={5} />
      <Path d="M65 10q8-9 18-4-6 10-18 4z" fill={PALETTE.mint} strokeWidth={2.4} />
      <Path d="M23 49c0-20 16-32 37-32s37 12 37 32z" fill={PALETTE.yellow} />
      <Path d="M32 39q3-10 13-14" stroke={PALETTE.highlight} strokeWidth={4} />
      <Rect x={16} y={46} width={88} height={10} rx={5} fill={PALETTE.amber} />
      <Path d="M60 25l8 3v6q0 6-8 9-8-3-8-9v-6z" fill={PALETTE.green} stroke="none" />
      {details}
    </G>
  );
}

export function Mascot({ mood, size }: { mood: MascotMood; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <MascotFigure mood={mood} />
      </Svg>
    </View>
  );
}
