import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';

/** The returned function shows `toastMessage` with Undo. */
export function useDeleteBlock(toastMessage: string): (eventId: string) => void {
  const mutate = useMutate();
  const showToast = useShowToast();

  return (eventId) => {
    if (mutate({ type: 'deleteEvent', args: { eventId } })) {
      showToast({
        message: toastMessage,
        action: { label: 'Undo', onPress: () => mutate({ type: 'restoreEvent', args: { eventId } }) },
      });
    }
  };
}
