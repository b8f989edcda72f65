import { listActiveBoards, summarizeBoard, type BoardSummary } from '@weeklane/domain';
import { useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

export function useBoardSummaries(): BoardSummary[] {
  const now = useNow();
  return useData((data) => listActiveBoards(data).map((board) => summarizeBoard(data, board, now)));
}
