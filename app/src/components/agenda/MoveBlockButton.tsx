import type { EventOccurrence } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useOpenEventEditor } from '../../hooks/calendar/useOpenEventEditor';
import { IconButton } from '../controls/IconButton';

/** Opens the editor of a time block, whose row opens the task. */
export function MoveBlockButton({ block }: { block: EventOccurrence }): ReactElement {
  const openEventEditor = useOpenEventEditor();
  return (
    <IconButton
      icon="clock-edit-outline"
      label={`Move or remove time block for ${block.title}`}
      color={block.color}
      onPress={() => openEventEditor(block)}
    />
  );
}
