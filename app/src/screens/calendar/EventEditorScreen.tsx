import type { CalendarEvent } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { EventEditorLayout } from '../../components/events/EventEditorLayout';
import { EventFormFields } from '../../components/events/EventFormFields';
import { Banner } from '../../components/feedback/Banner';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { useEditorExit } from '../../hooks/events/useEditorExit';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useEventForm } from '../../hooks/events/useEventForm';
import { useLastKnownEvent } from '../../hooks/events/useLastKnownEvent';
import type { StackScreenProps } from '../../navigation/routes';

function EventEditor({ event, isDeleted }: { event: CalendarEvent; isDeleted: boolean }): ReactElement {
  const form = useEventForm(event);
  const { isClosing, closeEditor, discardPrompt } = useEditorExit(form.hasChanges);
  const actions = useEventActions();
  const isDeletedRemotely = isDeleted && !isClosing;

  function saveEvent(): void {
    if (!form.validateFields()) {
      return;
    }
    const isSaved = isDeleted ? actions.createEvent(form.fields) : actions.updateEvent(event.id, form.changedFields);
    if (isSaved) {
      closeEditor();
    }
  }

  function deleteEvent(): void {
    if (actions.deleteEvent(event)) {
      closeEditor();
    }
  }

  if (isDeletedRemotely && !form.isTouched) {
    return <MissingContentScreen kind="Event" />;
  }
  return (
    <EventEditorLayout
      title="Edit event"
      headerAction={
        !isDeleted && <IconButton icon="trash-can-outline" label="Delete event" color="danger" onPress={deleteEvent} />
      }
      saveLabel={isDeletedRemotely ? 'Save as a new event' : 'Save'}
      onSave={saveEvent}
      discardPrompt={discardPrompt}
    >
      {isDeletedRemotely && (
        <Banner
          tone="warning"
          icon="delete-alert-outline"
          title="Deleted on another device"
          message="Your changes are still here. Save them as a new event to keep them."
        />
      )}
      <EventFormFields form={form} />
    </EventEditorLayout>
  );
}

export function EventEditorScreen({ route }: StackScreenProps<'EventEditor'>): ReactElement {
  const { event, isDeleted } = useLastKnownEvent(route.params.eventId);
  return event ? <EventEditor event={event} isDeleted={isDeleted} /> : <MissingContentScreen kind="Event" />;
}
