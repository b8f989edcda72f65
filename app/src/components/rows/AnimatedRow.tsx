import type { ComponentProps, ReactElement } from 'react';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

const ROW_ENTERING = FadeIn.duration(180);
/** Shorter than ROW_TRANSITION, so that the row is gone before the next one covers it. */
const ROW_EXITING = FadeOut.duration(100);
const ROW_TRANSITION = LinearTransition.duration(180);

/**
 * A row of a list that is not virtualized. It fades in and out, and slides when a sibling is inserted or removed.
 * Wrap the list in `<LayoutAnimationConfig skipEntering skipExiting>`, so that it mounts and unmounts without motion.
 */
export function AnimatedRow(props: Pick<ComponentProps<typeof Animated.View>, 'style' | 'children'>): ReactElement {
  return <Animated.View entering={ROW_ENTERING} exiting={ROW_EXITING} layout={ROW_TRANSITION} {...props} />;
}
