import { Children, type ReactElement, type ReactNode } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { AnimatedRow } from './AnimatedRow';
import { RowGroup } from './RowGroup';

/** A RowGroup that animates insertions and removals. */
export function AnimatedRowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <RowGroup>{Children.map(children, (row) => row && <AnimatedRow>{row}</AnimatedRow>)}</RowGroup>
    </LayoutAnimationConfig>
  );
}
