import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useQuickEventForm, useQuickEventTitle } from '../../hooks/events/useQuickEventForm';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { Button } from '../controls/Button';
import { ChipRow } from '../controls/ChipRow';
import { Sheet } from '../overlays/Sheet';
import { DateTimeChip } from '../pickers/DateTimeChip';
import { DurationChips } from '../quickEntry/DurationChips';
import { EventEntryChip } from '../quickEntry/EventEntryChip';
import { EventTitleField, type EventTitleFieldProps } from './EventTitleField';
import { TimeZoneNote } from './TimeZoneNote';

interface QuickEventSheetProps {
  initialDate: LocalDate;
  /** Receives the event's date when the event is saved or passed to the editor. `onClose` follows. */
  onSubmit: (date: LocalDate) => void;
  onClose: () => void;
}

/** Subscribes to the draft itself, because props reach the children of a Sheet one commit late. */
function DraftTitleField(props: Pick<EventTitleFieldProps, 'error' | 'lengthLimit' | 'onSubmitEditing'>): ReactElement {
  const [title, setTitle] = useQuickEventTitle();
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <EventTitleField
      {...props}
      placeholder={isLargeFontScale ? 'e.g. Dentist 3pm' : 'e.g. Dentist tomorrow 3pm'}
      value={title}
      onChangeText={setTitle}
      submitBehavior="submit"
      isLabelHidden
      autoFocus
    />
  );
}

export function QuickEventSheet({ initialDate, onSubmit, onClose }: QuickEventSheetProps): ReactElement {
  const navigation = useNavigation();
  const form = useQuickEventForm(initialDate);
  const { createEvent } = useEventActions();

  function finishForm(): void {
    form.clearDraft();
    onSubmit(form.start.date);
    onClose();
  }

  function saveEvent(): void {
    if (form.validateFields() && createEvent(form.fields)) {
      finishForm();
    }
  }

  function openEditor(): void {
    finishForm();
    navigation.navigate('NewEvent', { initialFields: form.fields });
  }

  return (
    <Sheet title="New event" action={<Button label="More" variant="link" onPress={openEditor} />} onClose={onClose}>
      <DraftTitleField error={form.errors.title} lengthLimit={form.lengthLimit} onSubmitEditing={saveEvent} />
      <View>
        <EventEntryChip spans={form.entry.spans} onDismiss={form.ignoreEntry} />
        <ChipRow>
          <DateTimeChip label="Date" mode="date" value={form.start} onChange={form.setDate} />
          {form.duration !== 'allDay' && (
            <DateTimeChip label="Start time" mode="time" value={form.start} onChange={form.setTime} />
          )}
        </ChipRow>
        <DurationChips value={form.duration} parsedDuration={form.entry.duration} onChange={form.setDuration} />
      </View>
      {form.duration !== 'allDay' && <TimeZoneNote />}
      <Button label="Save" onPress={saveEvent} />
    </Sheet>
  );
}
