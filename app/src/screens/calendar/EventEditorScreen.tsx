import { findLinkedTask } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { EventEditorLayout } from '../../components/events/EventEditorLayout';
import { EventFormFields } from '../../components/events/EventFormFields';
import { Banner } from '../../components/feedback/Banner';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { SeriesScopeDialog } from '../../components/recurrence/SeriesScopeDialog';
import { useData } from '../../hooks/data/useData';
import { useEventEditor } from '../../hooks/events/useEventEditor';
import { useLastKnownOccurrence, type EditedOccurrence } from '../../hooks/events/useLastKnownOccurrence';
import type { StackScreenProps } from '../../navigation/routes';

function EventEditor({ target, isDeleted }: { target: EditedOccurrence; isDeleted: boolean }): ReactElement {
  const { form, isClosing, discardPrompt, scopePrompt, saveEvent, deleteEvent } = useEventEditor(target, isDeleted);
  const isDeletedRemotely = isDeleted && !isClosing;
  const isTimeBlock = target.event.taskId !== null;
  const linkedTask = useData((data) => findLinkedTask(data, target.occurrence.taskId));
  const isSavedAsSingleEvent = isDeletedRemotely && !form.recurrenceForm.isEdited;

  if (isDeletedRemotely && !form.isTouched) {
    return <MissingContentScreen kind="Event" />;
  }
  return (
    <EventEditorLayout
      title={linkedTask ? 'Edit time block' : 'Edit event'}
      headerAction={
        !isDeleted && <IconButton icon="trash-can-outline" label="Delete event" color="danger" onPress={deleteEvent} />
      }
      warning={
        isDeletedRemotely && <Banner tone="warning" icon="delete-alert-outline" title="Deleted on another device" />
      }
      errors={form.errors}
      saveLabel={isDeletedRemotely ? 'Save as a new event' : 'Save'}
      onSave={saveEvent}
      discardPrompt={discardPrompt}
    >
      <EventFormFields form={form} linkedTask={linkedTask} canRecur={!isTimeBlock && !isSavedAsSingleEvent} />
      {scopePrompt && <SeriesScopeDialog {...scopePrompt} />}
    </EventEditorLayout>
  );
}

export function EventEditorScreen({ route }: StackScreenProps<'EventEditor'>): ReactElement {
  const { target, isDeleted } = useLastKnownOccurrence(route.params.eventId, route.params.originalStart);
  return target ? <EventEditor target={target} isDeleted={isDeleted} /> : <MissingContentScreen kind="Event" />;
}
