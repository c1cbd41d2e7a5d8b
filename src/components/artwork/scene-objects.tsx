import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';

// Each object stands left of the mascot on a 320 × 230 canvas, whose ground is at y = 216.

const BOTTLE = (
  <>
    <Rect x={8} y={-62} width={12} height={8} rx={2} fill={PALETTE.blue} />
    <Path d="M8-54h12l8 12v37q0 5-5 5H5q-5 0-5-5v-37z" fill={PALETTE.paleBlue} />
    <Rect x={1.5} y={-32} width={25} height={15} fill={PALETTE.skyBlue} stroke="none" />
  </>
);

export const SHELF = (
  <>
    <Rect x={44} y={22} width={9} height={194} rx={4} fill={PALETTE.wood} />
    <Rect x={191} y={22} width={9} height={194} rx={4} fill={PALETTE.wood} />
    <G transform="translate(62 104)">{BOTTLE}</G>
    <G transform="translate(96 104)">{BOTTLE}</G>
    <Rect x={140} y={78} width={32} height={26} rx={5} fill={PALETTE.metal} />
    <Rect x={141.5} y={85} width={29} height={12} fill={PALETTE.coral} stroke="none" />
    <Rect x={144} y={52} width={32} height={26} rx={5} fill={PALETTE.metal} />
    <Rect x={145.5} y={59} width={29} height={12} fill={PALETTE.lime} stroke="none" />
    <Rect x={36} y={104} width={172} height={10} rx={5} fill={PALETTE.paleWood} />
    <Rect x={62} y={142} width={58} height={46} rx={5} fill={PALETTE.cardboard} />
    <Path d="M84 143.5h14v16H84z" fill={PALETTE.mint} stroke="none" />
    <Path d="M137 149h8v6h-8zM161 149h8v6h-8z" fill={PALETTE.metal} />
    <Rect x={132} y={154} width={18} height={34} rx={4} fill={PALETTE.yellow} />
    <Rect x={156} y={154} width={18} height={34} rx={4} fill={PALETTE.yellow} />
    <Rect x={36} y={188} width={172} height={10} rx={5} fill={PALETTE.paleWood} />
  </>
);

const CHECK_MARK = (
  <>
    <Circle cx={160} cy={66} r={24} fill={PALETTE.green} />
    <Path d="m149 66 8 8 14-15" stroke={PALETTE.white} strokeWidth={5} />
  </>
);

export const BASKET = (
  <>
    <Path d="M72 138q4-58 42-58t42 58" strokeWidth={12} />
    <Path d="M72 138q4-58 42-58t42 58" stroke={PALETTE.paleWood} strokeWidth={6} />
    <Path d="M50 144h128l-13 64q-2 8-10 8H73q-8 0-10-8z" fill={PALETTE.mint} />
    <Rect x={42} y={132} width={144} height={16} rx={8} fill={PALETTE.highlight} />
    <Path d="m81 166 3 32M103 166l1 32M125 166l-1 32M147 166l-3 32" />
  </>
);

export const CHECKED_BASKET = (
  <>
    {BASKET}
    {CHECK_MARK}
  </>
);

const OPEN_BOX = (
  <>
    <Path d="m56 150-20-24h52l14 24zM172 150l20-24h-52l-14 24z" fill={PALETTE.paleWood} />
    <Rect x={56} y={150} width={116} height={66} rx={5} fill={PALETTE.cardboard} />
    <Rect x={98} y={166} width={32} height={10} rx={5} fill={PALETTE.wood} />
  </>
);

export const MAGNIFIER = (
  <>
    {OPEN_BOX}
    <Path d="m146 86 30 20" strokeWidth={16} />
    <Path d="m146 86 30 20" stroke={PALETTE.mint} strokeWidth={10} />
    <Circle cx={116} cy={66} r={36} fill={PALETTE.yellow} />
    <Circle cx={116} cy={66} r={26} fill={PALETTE.paleBlue} />
    <Path d="M101 62q3-10 13-12" stroke={PALETTE.white} strokeWidth={4} />
  </>
);

export const WARNING_SIGN = (
  <>
    {OPEN_BOX}
    <Path d="M107 38q7-12 14 0l34 60q6 12-7 12H80q-13 0-7-12z" fill={PALETTE.yellow} />
    <Path d="M114 60v22M114 96v.1" strokeWidth={7} />
  </>
);

export const SEALED_BOXES = (
  <>
    <Rect x={48} y={144} width={128} height={72} rx={5} fill={PALETTE.cardboard} />
    <Path d="M112 160l18 7v13q0 14-18 21-18-7-18-21v-13z" fill={PALETTE.green} />
    <Rect x={68} y={92} width={82} height={52} rx={5} fill={PALETTE.paleWood} />
    <Path d="M101 93.5h16v20h-16z" fill={PALETTE.mint} stroke="none" />
    {CHECK_MARK}
  </>
);

export const HOUSE = (
  <>
    <Rect x={140} y={56} width={20} height={40} rx={3} fill={PALETTE.wood} />
    <Path d="M52 112l60-52 60 52v104H52z" fill={PALETTE.highlight} />
    <Path d="m42 118 70-62 70 62" strokeWidth={19} />
    <Path d="m42 118 70-62 70 62" stroke={PALETTE.coral} strokeWidth={13} />
    <Circle cx={112} cy={106} r={11} fill={PALETTE.paleBlue} />
    <Path d="M70 216v-48a17 17 0 0 1 34 0v48z" fill={PALETTE.mint} />
    <Rect x={120} y={148} width={36} height={36} rx={5} fill={PALETTE.paleBlue} />
    <Path d="M138 148v36M120 166h36M96 186v3" />
  </>
);

export const ENVELOPE = (
  <>
    <Path d="m44 128 68-52 68 52v80H44z" fill={PALETTE.wood} />
    <Rect x={62} y={62} width={100} height={120} rx={7} fill={PALETTE.white} />
    <Path d="m76 84 4 4 8-9M76 106l4 4 8-9M76 128l4 4 8-9" stroke={PALETTE.green} />
    <Path d="M100 85h46M100 107h34M100 129h42" stroke={PALETTE.ground} strokeWidth={5} />
    <Path d="m44 128 68 46 68-46v81q0 7-7 7H51q-7 0-7-7z" fill={PALETTE.cardboard} />
    <Path d="m48 212 50-47M176 212l-50-47" />
    <Circle cx={112} cy={174} r={12} fill={PALETTE.coral} />
  </>
);
