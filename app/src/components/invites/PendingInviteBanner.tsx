import type { ReactElement } from 'react';
import { usePendingInviteCode } from '../../hooks/invites/usePendingInviteCode';
import { Banner } from '../feedback/Banner';

export function PendingInviteBanner(): ReactElement | null {
  const [pendingCode] = usePendingInviteCode();
  if (!pendingCode) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="account-multiple-plus"
      title="You’re invited to a board"
      message="Sign in or create an account to join it."
    />
  );
}
