import { useNavigation } from '@react-navigation/native';
import { findNearestOccurrence, type SearchResult } from '@weeklane/domain';
import { Keyboard } from 'react-native';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useOpenEventEditor } from '../calendar/useOpenEventEditor';
import { useRecentQueries } from './useRecentQueries';

/** Returns a function that opens a result's screen and adds `query` to the recent queries. */
export function useOpenSearchResult(query: string): (result: SearchResult) => void {
  const navigation = useNavigation();
  const openEventEditor = useOpenEventEditor();
  const now = useNow();
  const { timeZone } = useAccountTime();
  const { addQuery } = useRecentQueries();

  return (result) => {
    Keyboard.dismiss();
    addQuery(query);
    if (result.kind === 'board') {
      navigation.navigate('Workspace', { boardId: result.board.id });
    } else if (result.kind === 'event') {
      openEventEditor(findNearestOccurrence(result.event, now, timeZone));
    } else {
      const commentId = result.kind === 'comment' ? result.id : undefined;
      navigation.navigate('TaskDetail', { boardId: result.board.id, taskId: result.task.id, commentId });
    }
  };
}
