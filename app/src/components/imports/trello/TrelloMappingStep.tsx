import { TASK_STATUSES, type TaskStatus, type TrelloPreview, type TrelloPreviewList } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { STATUS_COLORS, STATUS_LABELS } from '../../../config/taskLabels';
import type { ImportStatus } from '../../../hooks/imports/useImportRequest';
import { formatCount } from '../../../services/formatting/formatCount';
import { Button } from '../../controls/Button';
import { ScrollContent } from '../../layout/ScrollContent';
import { OptionSheet } from '../../overlays/OptionSheet';
import { Icon } from '../../primitives/Icon';
import { ImportFooter } from '../ImportFooter';
import { BoardPreviewCard } from './BoardPreviewCard';
import { countCards } from './countCards';
import { ListMappingSection } from './ListMappingSection';

const STATUS_OPTIONS = TASK_STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  leading: <Icon name="circle" size={12} color={STATUS_COLORS[value]} />,
}));

interface TrelloMappingStepProps {
  preview: TrelloPreview;
  status: ImportStatus;
  onChangeListStatus: (listId: string, status: TaskStatus) => void;
  onImport: () => void;
  onDiscardFile: () => void;
}

export function TrelloMappingStep(props: TrelloMappingStepProps): ReactElement {
  const { preview, status } = props;
  const [editedList, setEditedList] = useState<TrelloPreviewList | null>(null);
  const cardCount = countCards(preview.lists);
  const importLabel = cardCount > 0 ? `Import ${formatCount(cardCount, 'card')}` : 'Create an empty board';

  return (
    <>
      <ScrollContent footer={<ImportFooter status={status} label={importLabel} onPress={props.onImport} />}>
        <BoardPreviewCard preview={preview} />
        {preview.lists.length > 0 && (
          <ListMappingSection lists={preview.lists} onPressList={status.isBusy ? undefined : setEditedList} />
        )}
        <Button label="Use another file" variant="link" isDisabled={status.isBusy} onPress={props.onDiscardFile} />
      </ScrollContent>
      {editedList && (
        <OptionSheet
          title={`Column for “${editedList.name}”`}
          options={STATUS_OPTIONS}
          value={editedList.status}
          onChange={(listStatus) => props.onChangeListStatus(editedList.id, listStatus)}
          onClose={() => setEditedList(null)}
        />
      )}
    </>
  );
}
