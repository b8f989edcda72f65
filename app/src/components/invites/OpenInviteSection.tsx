import type { InviteLink } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import type { OpenInvites } from '../../hooks/invites/useOpenInvites';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { Section } from '../layout/Section';
import { AnimatedRowGroup } from '../rows/AnimatedRowGroup';
import { RowLayout } from '../rows/RowLayout';
import { OpenInviteRow } from './OpenInviteRow';
import { RevokeInviteDialog } from './RevokeInviteDialog';

export function OpenInviteSection({ invites, boardName }: { invites: OpenInvites; boardName: string }): ReactElement {
  const { links, loadErrorMessage } = invites;
  const [linkToRevoke, setLinkToRevoke] = useState<InviteLink | null>(null);

  return (
    <Section label="Open invites" trailingLabel={links?.length ? String(links.length) : undefined}>
      {loadErrorMessage !== null && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="Couldn’t load the invites"
          message={loadErrorMessage}
          actions={[{ label: 'Try again', onPress: invites.reloadInvites }]}
        />
      )}
      {!links && loadErrorMessage === null && <Skeleton cardCount={1} />}
      {links && (
        <AnimatedRowGroup>
          {links.length === 0 && (
            <RowLayout
              icon="email-open-outline"
              label="No open invites"
              detail="Invites stay here until they’re used."
            />
          )}
          {links.map((link) => (
            <OpenInviteRow
              key={link.invite.id}
              link={link}
              boardName={boardName}
              onRevoke={() => setLinkToRevoke(link)}
            />
          ))}
        </AnimatedRowGroup>
      )}
      {linkToRevoke && (
        <RevokeInviteDialog
          invite={linkToRevoke.invite}
          onRevoke={() => invites.revokeInvite(linkToRevoke)}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </Section>
  );
}
