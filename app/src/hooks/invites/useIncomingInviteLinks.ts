import { parseInviteLink } from '@weeklane/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { usePendingInviteCode } from './usePendingInviteCode';

/** Stores the code of each incoming invite link. It waits for startup, whose preference load would overwrite it. */
export function useIncomingInviteLinks(isStartupComplete: boolean): void {
  const { subscribeToIncomingLinks } = useServices();
  const [, setPendingCode] = usePendingInviteCode();

  const handleLink = useEffectEvent((url: string) => {
    const code = parseInviteLink(url);
    if (code) {
      setPendingCode(code);
    }
  });

  useEffect(
    () => (isStartupComplete ? subscribeToIncomingLinks((url) => handleLink(url)) : undefined),
    [isStartupComplete, subscribeToIncomingLinks],
  );
}
