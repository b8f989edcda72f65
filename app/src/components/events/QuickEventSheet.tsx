import { useNavigation } from '@react-navigation/native';
import type { LocalDate, QuickEventDuration } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEventActions } from '../../hooks/events/useEventActions';
import { useQuickEventForm, useQuickEventTitle } from '../../hooks/events/useQuickEventForm';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { Sheet } from '../overlays/Sheet';
import { DateTimeChip } from '../pickers/DateTimeChip';
import { EventTitleField, type EventTitleFieldProps } from './EventTitleField';
import { TimeZoneNote } from './TimeZoneNote';

interface QuickEventSheetProps {
  initialDate: LocalDate;
  /** Receives the event's date when the event is saved or passed to the editor. `onClose` follows. */
  onSubmit: (date: LocalDate) => void;
  onClose: () => void;
}

const DURATION_OPTIONS: { duration: QuickEventDuration; label: string }[] = [
  { duration: 30, label: '30 min' },
  { duration: 60, label: '1 h' },
  { duration: 'allDay', label: 'All day' },
];

/** Subscribes to the draft itself, because props reach the children of a Sheet one commit late. */
function DraftTitleField(props: Pick<EventTitleFieldProps, 'error' | 'onSubmitEditing'>): ReactElement {
  const [title, setTitle] = useQuickEventTitle();
  return (
    <EventTitleField {...props} value={title} onChangeText={setTitle} submitBehavior="submit" isLabelHidden autoFocus />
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
      <DraftTitleField error={form.errors.title} onSubmitEditing={saveEvent} />
      <View>
        <ChipRow>
          <DateTimeChip label="Date" mode="date" value={form.start} onChange={form.setStart} />
          {form.duration !== 'allDay' && (
            <DateTimeChip label="Start time" mode="time" value={form.start} onChange={form.setStart} />
          )}
        </ChipRow>
        <View role="radiogroup" aria-label="Duration">
          <ChipRow>
            {DURATION_OPTIONS.map(({ duration, label }) => (
              <Chip
                key={duration}
                label={label}
                role="radio"
                isSelected={duration === form.duration}
                onPress={() => form.setDuration(duration)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      {form.duration !== 'allDay' && <TimeZoneNote />}
      <Button label="Save" onPress={saveEvent} />
    </Sheet>
  );
}
