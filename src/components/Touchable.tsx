import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/shared/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: NonNullable<PressableProps['role']>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it fades while pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const restingOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? 0.45 : 1;
  return (
    <AnimatedPressable
      {...pressableProps}
      onPress={() => void onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.6 : restingOpacity,
          transitionProperty: 'opacity',
          transitionDuration: isPressed || isMotionReduced ? 0 : MOTION_DURATION_MS,
        },
      ]}
    />
  );
}
