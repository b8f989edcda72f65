import { MAX_EVENT_NOTES_LENGTH, type LinkedTask } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EVENT_ERROR_MESSAGES } from '../../config/eventLabels';
import type { EventForm } from '../../hooks/events/useEventForm';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { typography } from '../../styles/tokens';
import { TextField } from '../forms/TextField';
import { Section } from '../layout/Section';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { ColorPicker } from '../pickers/ColorPicker';
import { EventRecurrenceRow } from '../recurrence/EventRecurrenceRow';
import { IconTile } from '../rows/IconTile';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { EventTimeFields } from './EventTimeFields';
import { EventTitleField } from './EventTitleField';
import { ReminderRow } from './ReminderRow';

interface EventFormFieldsProps {
  form: EventForm;
  canRecur?: boolean;
  /** Set for a time block. Its task and board replace the title and color fields. */
  linkedTask?: LinkedTask | null;
}

function LinkedTaskCard({ task, board }: LinkedTask): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-clock" color={board.color} />}
        label={task.title}
        detail={board.name}
      />
    </RowGroup>
  );
}

export function EventFormFields({ form, canRecur = true, linkedTask }: EventFormFieldsProps): ReactElement {
  const { values, errors, recurrenceForm, setValues } = form;
  const permission = useNotificationPermission();
  return (
    <>
      {linkedTask ? (
        <LinkedTaskCard {...linkedTask} />
      ) : (
        <EventTitleField
          value={values.title}
          error={errors.title}
          onChangeText={(title) => setValues({ title: title.replaceAll('\n', ' ') })}
          multiline
          submitBehavior="blurAndSubmit"
          style={styles.titleInput}
        />
      )}
      <EventTimeFields times={values.times} endError={errors.end} onChange={(times) => setValues({ times })} />
      <RowGroup>
        {canRecur && <EventRecurrenceRow form={recurrenceForm} />}
        <ReminderRow
          value={values.reminderMin}
          isAllDay={values.times.allDay}
          onChange={(reminderMin) => setValues({ reminderMin })}
        />
      </RowGroup>
      {values.reminderMin !== null && permission.status === 'denied' && <PermissionBanner />}
      {!linkedTask && (
        <Section label="Colour">
          <ColorPicker value={values.color} onChange={(color) => setValues({ color })} />
        </Section>
      )}
      <TextField
        label="Notes"
        placeholder="Only you can see this event"
        multiline
        value={values.notes}
        onChangeText={(notes) => setValues({ notes })}
        lengthLimit={MAX_EVENT_NOTES_LENGTH}
        errorMessage={errors.notes && EVENT_ERROR_MESSAGES.notes[errors.notes]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleInput: { minHeight: 0, paddingVertical: 14, fontSize: typography.section.fontSize, fontWeight: '600' },
});
