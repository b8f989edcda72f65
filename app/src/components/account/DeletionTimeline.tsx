import { ERASURE_DELAY_DAYS } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Section } from '../layout/Section';
import { FactRow } from '../rows/FactRow';
import { RowGroup } from '../rows/RowGroup';

export function DeletionTimeline({ erasureDateText }: { erasureDateText: string }): ReactElement {
  return (
    <Section label="What happens">
      <RowGroup>
        <FactRow
          icon="logout"
          iconColor="warning"
          title="Today"
          description={`You’re signed out everywhere. To change your mind, sign in within ${ERASURE_DELAY_DAYS} days and keep your account.`}
        />
        <FactRow
          icon="trash-can-outline"
          iconColor="danger"
          title={erasureDateText}
          description="Your account, events and photo are erased, with the boards you own and their files."
        />
        <FactRow
          icon="account-off-outline"
          iconColor="onSurfaceVariant"
          title="After that"
          description="On other people’s boards your tasks are unassigned, and your work stays under “Deleted user”."
        />
      </RowGroup>
    </Section>
  );
}
