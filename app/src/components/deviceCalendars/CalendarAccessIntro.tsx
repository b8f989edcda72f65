import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { ScreenIntro } from '../layout/ScreenIntro';
import { ScrollContent } from '../layout/ScrollContent';
import { FactRow } from '../rows/FactRow';
import { RowGroup } from '../rows/RowGroup';

/** Explains the permission before the system prompt shows. */
export function CalendarAccessIntro({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <ScrollContent footer={<Button label="Choose calendars" onPress={onContinue} />}>
      <ScreenIntro
        icon="calendar-multiple"
        title="Your whole week in one place"
        message="See this phone’s calendars next to your events and deadlines."
      />
      <RowGroup>
        <FactRow icon="calendar-check-outline" title="You choose" description="Only the calendars you pick show up." />
        <FactRow icon="eye-outline" title="Read-only" description="Weeklane never changes their events." />
        <FactRow icon="cellphone-lock" title="Private" description="Their events never leave this phone." />
      </RowGroup>
    </ScrollContent>
  );
}
