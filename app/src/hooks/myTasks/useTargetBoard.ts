import { listActiveBoards, type Board } from '@weeklane/domain';
import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { useData } from '../data/useData';
import { usePreference } from '../data/usePreference';

interface TargetBoardState {
  activeBoards: Board[];
  /** Undefined when there is no active board. */
  targetBoard: Board | undefined;
  selectBoard: (boardId: string) => void;
}

const TARGET_BOARD_ID: Preference<string | null> = {
  key: 'newTaskBoardId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The board that My tasks adds to: the last selected one while it is active, otherwise the first active one. */
export function useTargetBoard(): TargetBoardState {
  const activeBoards = useData(listActiveBoards);
  const [boardId, selectBoard] = usePreference(TARGET_BOARD_ID);
  const targetBoard = activeBoards.find((board) => board.id === boardId) ?? activeBoards[0];
  return { activeBoards, targetBoard, selectBoard };
}
