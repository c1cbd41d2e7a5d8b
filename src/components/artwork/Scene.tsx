import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
import { MascotFigure, type MascotMood } from './Mascot';
import { OUTLINE, PALETTE } from './palette';
import {
  BASKET,
  CHECKED_BASKET,
  ENVELOPE,
  HOUSE,
  MAGNIFIER,
  SEALED_BOXES,
  SHELF,
  WARNING_SIGN,
} from './scene-objects';

const BACKDROP_OPACITY = 0.16;

const SCENES = {
  shelf: <MascotWithObject object={SHELF} mood="neutral" />,
  basket: <MascotWithObject object={BASKET} mood="neutral" />,
  checkedBasket: <MascotWithObject object={CHECKED_BASKET} mood="happy" />,
  search: <MascotWithObject object={MAGNIFIER} mood="worried" />,
  warning: <MascotWithObject object={WARNING_SIGN} mood="worried" />,
  recovery: <MascotWithObject object={SEALED_BOXES} mood="neutral" />,
  house: <MascotWithObject object={HOUSE} mood="neutral" />,
  envelope: <MascotWithObject object={ENVELOPE} mood="neutral" />,
  success: (
    <>
      <Circle cx={160} cy={115} r={112} fill={PALETTE.mint} opacity={BACKDROP_OPACITY} />
      <G transform="translate(73 28) scale(1.45)">
        <MascotFigure mood="happy" />
      </G>
    </>
  ),
};

export type SceneName = keyof typeof SCENES;

export function Scene({ name, height }: { name: SceneName; height: number }): ReactNode {
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height={height} viewBox="0 0 320 230">
        {SCENES[name]}
      </Svg>
    </View>
  );
}

function MascotWithObject({ object, mood }: { object: ReactNode; mood: MascotMood }): ReactNode {
  return (
    <>
      <Path
        d="M28 130C20 50 90 6 170 10s138 56 130 126-60 82-138 82S34 196 28 130z"
        fill={PALETTE.mint}
        opacity={BACKDROP_OPACITY}
      />
      <Ellipse cx={165} cy={217} rx={140} ry={7} fill={PALETTE.ground} opacity={0.3} />
      <G {...OUTLINE} fill="none">
        {object}
      </G>
      <G transform="translate(186 98) scale(1.033)">
        <MascotFigure mood={mood} />
      </G>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch' },
});
