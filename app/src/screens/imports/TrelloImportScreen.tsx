import type { ReactElement } from 'react';
import { TrelloFileStep } from '../../components/imports/trello/TrelloFileStep';
import { TrelloMappingStep } from '../../components/imports/trello/TrelloMappingStep';
import { TrelloSummaryStep } from '../../components/imports/trello/TrelloSummaryStep';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useTrelloImport } from '../../hooks/imports/useTrelloImport';

export function TrelloImportScreen(): ReactElement {
  const { status, selection, result, ...actions } = useTrelloImport();
  return (
    <Screen header={<StackHeader title="Import from Trello" />}>
      {!selection && <TrelloFileStep status={status} onChooseFile={actions.chooseFile} />}
      {selection && !result && (
        <TrelloMappingStep
          preview={selection}
          status={status}
          onChangeListStatus={actions.setListStatus}
          onImport={() => actions.importSelection(selection)}
          onDiscardFile={actions.clearSelection}
        />
      )}
      {selection && result && <TrelloSummaryStep boardName={selection.boardName} result={result} />}
    </Screen>
  );
}
