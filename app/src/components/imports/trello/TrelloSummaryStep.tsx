import { StackActions, useNavigation } from '@react-navigation/native';
import type { TrelloImportResult } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useData } from '../../../hooks/data/useData';
import { Button } from '../../controls/Button';
import { ScreenIntro } from '../../layout/ScreenIntro';
import { ScrollContent } from '../../layout/ScrollContent';
import { Section } from '../../layout/Section';
import { ListRow } from '../../rows/ListRow';
import { RowGroup } from '../../rows/RowGroup';
import { ImportWarnings } from '../ImportWarnings';

interface TrelloSummaryStepProps {
  boardName: string;
  result: TrelloImportResult;
}

export function TrelloSummaryStep({ boardName, result }: TrelloSummaryStepProps): ReactElement {
  const navigation = useNavigation();
  const { boardId } = result;
  const isBoardSynced = useData((data) => data.boards.get(boardId) !== undefined);

  return (
    <ScrollContent
      footer={
        <Button
          label={isBoardSynced ? 'Open board' : 'Waiting for the board to sync…'}
          isDisabled={!isBoardSynced}
          onPress={() => navigation.dispatch(StackActions.replace('Workspace', { boardId }))}
        />
      }
    >
      <ScreenIntro
        icon="check-bold"
        title={`“${boardName}” is ready`}
        message="The tasks are assigned to you. Labels and attachment links are in their descriptions."
      />
      <Section label="What was imported">
        <RowGroup>
          <ListRow icon="card-text-outline" label="Tasks" value={String(result.importedCount)} />
          <ListRow icon="checkbox-marked-outline" label="Checklist items" value={String(result.checklistItemCount)} />
          <ListRow icon="comment-outline" label="Comments" value={String(result.commentCount)} />
        </RowGroup>
      </Section>
      <ImportWarnings warnings={result.warnings} />
    </ScrollContent>
  );
}
