import { useNavigation } from '@react-navigation/native';
import type { Board, ColorKey } from '@weeklane/domain';
import { useShowToast } from '../../context/ToastContext';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { useMutate } from '../data/useMutate';

interface BoardActions {
  setColor: (color: ColorKey) => void;
  archiveBoard: () => void;
  unarchiveBoard: () => void;
  leaveBoard: () => void;
  deleteBoard: () => void;
}

export function useBoardActions({ boardId, name }: Board): BoardActions {
  const navigation = useNavigation();
  const mutate = useMutate();
  const showToast = useShowToast();

  function unarchiveBoard(): void {
    if (mutate({ type: 'updateBoard', args: { boardId, archived: false } })) {
      showToast({ message: 'Board unarchived' });
    }
  }

  function archiveBoard(): void {
    if (mutate({ type: 'updateBoard', args: { boardId, archived: true } })) {
      showToast({ message: 'Board archived', action: { label: 'Undo', onPress: unarchiveBoard } });
    }
  }

  function removeBoard(type: 'leaveBoard' | 'deleteBoard', confirmation: string): void {
    if (mutate({ type, args: { boardId } })) {
      navigation.navigate('Tabs', { screen: 'Boards' }, { pop: true });
      showToast({ message: confirmation });
    }
  }

  return {
    setColor: (color) => mutate({ type: 'updateBoard', args: { boardId, color } }),
    archiveBoard,
    unarchiveBoard,
    leaveBoard: () => removeBoard('leaveBoard', `You left ${quoteTitle(name)}`),
    deleteBoard: () => removeBoard('deleteBoard', `${quoteTitle(name)} was deleted`),
  };
}
