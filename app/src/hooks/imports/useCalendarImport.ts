import type { ImportResult } from '@weeklane/domain';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { importCalendar } from '../../services/api/importApi';
import { formatCount } from '../../services/formatting/formatCount';
import { useImportRequest, type ImportStatus } from './useImportRequest';

interface CalendarImport {
  status: ImportStatus;
  result: ImportResult | null;
  chooseFile: () => void;
  clearResult: () => void;
}

export function useCalendarImport(): CalendarImport {
  const { engine } = useSession();
  const request = useImportRequest();
  const [result, setResult] = useState<ImportResult | null>(null);

  async function importChosenFile(): Promise<void> {
    const file = await request.pickFile();
    if (!file) {
      return;
    }
    // The server reads floating times in the account's time zone, and a change of that zone can still be queued.
    await engine.sync();
    const importResult = await importCalendar(request.createUploader(file));
    await engine.sync();
    setResult(importResult);
    request.announceOutcome(`${formatCount(importResult.importedCount, 'event')} imported`);
  }

  return {
    status: request.status,
    result,
    chooseFile: () => request.startRequest(importChosenFile),
    clearResult: () => setResult(null),
  };
}
