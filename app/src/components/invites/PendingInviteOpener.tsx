export function PendingInviteOpener(): null {
  return null;
}
