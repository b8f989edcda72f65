import type { ReactElement } from 'react';
import { CalendarFileStep } from '../../components/imports/CalendarFileStep';
import { CalendarSummaryStep } from '../../components/imports/CalendarSummaryStep';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCalendarImport } from '../../hooks/imports/useCalendarImport';

export function CalendarImportScreen(): ReactElement {
  const { status, result, chooseFile, clearResult } = useCalendarImport();
  return (
    <Screen header={<StackHeader title="Import a calendar" />}>
      {result ? (
        <CalendarSummaryStep result={result} onImportAnother={clearResult} />
      ) : (
        <CalendarFileStep status={status} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
