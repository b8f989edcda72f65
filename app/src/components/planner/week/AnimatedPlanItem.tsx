import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

/** Fades in, and slides when a change to the plan adds or removes something above it. */
export function AnimatedPlanItem({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeIn} layout={LinearTransition}>
      {children}
    </Animated.View>
  );
}
