import { INVITE_LIFETIME_DAYS } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInviteRequest } from '../../hooks/invites/useInviteRequest';
import type { OpenInvites } from '../../hooks/invites/useOpenInvites';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { FieldError } from '../forms/FieldError';
import { InviteCodeCard } from './InviteCodeCard';

/** Shows only a code created on this visit, because an older one has probably been given to someone. */
export function InviteCodeSection({ invites, boardName }: { invites: OpenInvites; boardName: string }): ReactElement {
  const request = useInviteRequest();
  const [createdInviteId, setCreatedInviteId] = useState<string | null>(null);
  const link = invites.links?.find(({ invite }) => invite.id === createdInviteId);

  function createCode(): void {
    request.startRequest(async () => {
      const { invite } = await invites.createInvite();
      setCreatedInviteId(invite.id);
    });
  }

  if (!link) {
    return (
      <EmptyState
        icon="account-multiple-plus-outline"
        title="Invite with a code or link"
        message={`Send it through any app. It works for one person and lasts ${INVITE_LIFETIME_DAYS} days.`}
      >
        <Button
          label="Create invite"
          icon="plus"
          isCompact
          isBusy={request.isBusy}
          onPress={createCode}
          style={request.errorMessage !== null && styles.buttonAboveError}
        />
        <FieldError message={request.errorMessage} />
      </EmptyState>
    );
  }
  return (
    <View>
      <InviteCodeCard key={link.invite.id} link={link} boardName={boardName} />
      <Button label="Create another code" variant="link" icon="plus" isBusy={request.isBusy} onPress={createCode} />
      <FieldError message={request.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttonAboveError: { alignSelf: 'center', marginBottom: spacing.sm },
});
