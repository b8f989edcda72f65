import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { StackRoutes } from './routes';

/**
 * True while the route is the current one of its own navigator, or a swipe back reveals it before it has the focus.
 * iOS does not tell the revealed route that the swipe was cancelled, so it then stays true until its next transition.
 */
export function useIsRouteVisible(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { key } = useRoute();
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [isRevealed, setIsRevealed] = useState(false);

  // A tab's event has no `data`.
  useEffect(
    () => navigation.addListener('transitionStart', ({ data }) => setIsRevealed(data?.closing === false)),
    [navigation],
  );

  return isCurrent || isRevealed;
}
