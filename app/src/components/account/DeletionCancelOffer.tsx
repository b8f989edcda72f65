export function DeletionCancelOffer(): null {
  return null;
}
