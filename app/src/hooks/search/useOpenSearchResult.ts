import { useNavigation } from '@react-navigation/native';
import { findNearestOccurrence, type SearchResult } from '@weeklane/domain';
import { Keyboard } from 'react-native';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useRecentQueries } from './useRecentQueries';

/** Returns a function that opens a result's screen and adds `query` to the recent queries. */
export function useOpenSearchResult(query: string): (result: SearchResult) => void {
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = useAccountTime();
  const { addQuery } = useRecentQueries();

  return (result) => {
    Keyboard.dismiss();
    addQuery(query);
    if (result.kind === 'board') {
      navigation.navigate('Workspace', { boardId: result.board.id });
    } else if (result.kind === 'event') {
      const { id: eventId, originalStart } = findNearestOccurrence(result.event, now, timeZone);
      navigation.navigate('EventEditor', { eventId, originalStart });
    } else {
      const commentId = result.kind === 'comment' ? result.id : undefined;
      navigation.navigate('TaskDetail', { boardId: result.board.id, taskId: result.task.id, commentId });
    }
  };
}
