import type { ReactElement } from 'react';
import { EventEditorLayout } from '../../components/events/EventEditorLayout';
import { EventFormFields } from '../../components/events/EventFormFields';
import { useEditorExit } from '../../hooks/events/useEditorExit';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useEventForm } from '../../hooks/events/useEventForm';
import type { StackScreenProps } from '../../navigation/routes';

export function NewEventScreen({ route }: StackScreenProps<'NewEvent'>): ReactElement {
  const form = useEventForm(route.params.initialFields);
  const { closeEditor, discardPrompt } = useEditorExit(form.hasChanges || form.fields.title !== '');
  const { createEvent } = useEventActions();

  function saveEvent(): void {
    if (form.validateFields() && createEvent(form.fields)) {
      closeEditor();
    }
  }

  return (
    <EventEditorLayout title="New event" errors={form.errors} onSave={saveEvent} discardPrompt={discardPrompt}>
      <EventFormFields form={form} />
    </EventEditorLayout>
  );
}
