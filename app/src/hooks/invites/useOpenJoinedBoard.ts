import { StackActions, useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

/** Returns a function that replaces the join screen with the board, or closes it if the download failed. */
export function useOpenJoinedBoard(): (boardId: string) => void {
  const navigation = useNavigation();
  const { data } = useSession().engine.database;
  const { requestPermission } = useNotificationPermission();
  const showToast = useShowToast();

  return (boardId) => {
    const board = data.boards.get(boardId);
    showToast({
      message: board
        ? `You’re a member of ${quoteTitle(board.name)}`
        : 'You’ve joined. The board will appear once it syncs.',
    });
    if (navigation.isFocused()) {
      navigation.dispatch(board ? StackActions.replace('Workspace', { boardId }) : StackActions.pop());
    }
    requestPermission();
  };
}
