import {
  assertCanOwnAnotherBoard,
  type TaskStatus,
  type TrelloImportResult,
  type TrelloPreview,
} from '@weeklane/domain';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { importTrelloBoard, previewTrelloBoard } from '../../services/api/importApi';
import type { LocalFile } from '../../services/files/FileServices';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { useImportRequest, type ImportStatus } from './useImportRequest';

interface TrelloSelection extends TrelloPreview {
  file: LocalFile;
  /** Created once for each chosen file, so that a retry after a lost response adds no second board. */
  boardId: string;
}

interface TrelloImport {
  status: ImportStatus;
  selection: TrelloSelection | null;
  result: TrelloImportResult | null;
  chooseFile: () => void;
  clearSelection: () => void;
  setListStatus: (listId: string, status: TaskStatus) => void;
  importSelection: (selection: TrelloSelection) => void;
}

export function useTrelloImport(): TrelloImport {
  const { createId } = useServices();
  const { engine, userId } = useSession();
  const now = useNow();
  const request = useImportRequest();
  const [selection, setSelection] = useState<TrelloSelection | null>(null);
  const [result, setResult] = useState<TrelloImportResult | null>(null);

  async function previewChosenFile(): Promise<void> {
    assertCanOwnAnotherBoard(engine.database.data, userId, now);
    const file = await request.pickFile();
    if (file) {
      const preview = await previewTrelloBoard(request.createUploader(file));
      setSelection({ ...preview, file, boardId: createId() });
    }
  }

  async function importBoard({ file, boardId, boardName, lists }: TrelloSelection): Promise<void> {
    // A queued mutation can archive a board, which frees room under the board limit.
    await engine.sync();
    const listStatuses = lists.map((list) => list.status);
    const importResult = await importTrelloBoard(request.createUploader(file), boardId, listStatuses);
    await engine.sync();
    setResult(importResult);
    request.announceOutcome(`${quoteTitle(boardName)} imported`);
  }

  function setListStatus(listId: string, status: TaskStatus): void {
    if (selection) {
      const lists = selection.lists.map((list) => (list.id === listId ? { ...list, status } : list));
      setSelection({ ...selection, lists });
    }
  }

  function clearSelection(): void {
    request.clearError();
    setSelection(null);
  }

  return {
    status: request.status,
    selection,
    result,
    chooseFile: () => request.startRequest(previewChosenFile),
    clearSelection,
    setListStatus,
    importSelection: (confirmedSelection) => request.startRequest(() => importBoard(confirmedSelection)),
  };
}
