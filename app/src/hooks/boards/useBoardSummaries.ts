import { listActiveBoards, summarizeBoard, type Board, type BoardSummary, type Dataset } from '@weeklane/domain';
import { useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

export function useBoardSummaries(listBoards: (data: Dataset) => Board[] = listActiveBoards): BoardSummary[] {
  const now = useNow();
  return useData((data) => listBoards(data).map((board) => summarizeBoard(data, board, now)));
}
