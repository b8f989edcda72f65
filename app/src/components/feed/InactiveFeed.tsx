import type { ReactElement } from 'react';
import { useRequest } from '../../hooks/feedback/useRequest';
import { Button } from '../controls/Button';
import { FieldError } from '../forms/FieldError';
import { ScreenIntro } from '../layout/ScreenIntro';
import { ScrollContent } from '../layout/ScrollContent';
import { FactRow } from '../rows/FactRow';
import { RowGroup } from '../rows/RowGroup';

export function InactiveFeed({ onCreate }: { onCreate: () => Promise<void> }): ReactElement {
  const request = useRequest();
  return (
    <ScrollContent
      footer={
        <>
          <FieldError message={request.errorMessage} />
          <Button
            label="Create feed address"
            icon="link-variant-plus"
            isBusy={request.isBusy}
            onPress={() => request.startRequest(onCreate)}
          />
        </>
      }
    >
      <ScreenIntro
        icon="calendar-sync-outline"
        title="Your deadlines, in any calendar"
        message="Subscribe from Google Calendar, Apple Calendar or Outlook. The feed is off until you create its address."
      />
      <RowGroup>
        <FactRow
          icon="flag-outline"
          title="Only your deadlines"
          description="Open tasks assigned to you that have a due date. Your events stay out of it."
        />
        <FactRow
          icon="key-outline"
          title="A secret address"
          description="Anyone who has it can read those deadlines, but can’t change anything."
        />
        <FactRow
          icon="link-variant-off"
          title="Yours to take back"
          description="Replace the address or turn the feed off whenever you like."
        />
      </RowGroup>
    </ScrollContent>
  );
}
