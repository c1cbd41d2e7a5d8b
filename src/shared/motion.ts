import { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './theme';

// Reanimated skips these animations while the system's Reduce Motion setting is on.
export const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);
export const EXITING_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);
export const LAYOUT_ANIMATION = LinearTransition.duration(MOTION_DURATION_MS);
