import { DomainError, listCurrentMembers, type InviteLink } from '@weeklane/domain';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import * as inviteApi from '../../services/api/inviteApi';
import { useData } from '../data/useData';
import { useSyncStatus } from '../data/useSyncStatus';

export interface OpenInvites {
  /** Null until the first load succeeds. */
  links: InviteLink[] | null;
  loadErrorMessage: string | null;
  reloadInvites: () => void;
  createInvite: (email?: string) => Promise<InviteLink>;
  revokeInvite: (link: InviteLink) => Promise<void>;
}

/**
 * Invites are not synced rows. They are loaded again when a member joins or the connection changes.
 * Loading and creating wait for a sync, because the board itself can still be in the mutation queue.
 */
export function useOpenInvites(boardId: string): OpenInvites {
  const { createInviteCode } = useServices();
  const { api, engine } = useSession();
  const memberCount = useData((data) => listCurrentMembers(data, boardId).length);
  const connection = useSyncStatus((status) => status.connection);
  const [links, setLinks] = useState<InviteLink[] | null>(null);
  const [loadErrorMessage, setLoadErrorMessage] = useState<string | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isLatestLoad = true;

    async function loadInvites(): Promise<void> {
      try {
        await engine.sync();
        const loadedLinks = await inviteApi.listOpenInvites(api, boardId);
        if (isLatestLoad) {
          setLinks(loadedLinks);
          setLoadErrorMessage(null);
        }
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        if (isLatestLoad) {
          setLoadErrorMessage(getErrorMessage(error.code));
        }
      }
    }

    void loadInvites();
    return () => {
      isLatestLoad = false;
    };
  }, [api, engine, boardId, memberCount, connection, reloadCount]);

  function reloadInvites(): void {
    setLoadErrorMessage(null);
    setReloadCount((count) => count + 1);
  }

  async function createInvite(email?: string): Promise<InviteLink> {
    await engine.sync();
    const link = await inviteApi.createInvite(api, boardId, { code: createInviteCode(), email });
    setLinks((currentLinks) => [link, ...excludeLink(currentLinks, link)]);
    reloadInvites();
    return link;
  }

  async function revokeInvite(link: InviteLink): Promise<void> {
    await inviteApi.revokeInvite(api, link.invite).finally(reloadInvites);
    setLinks((currentLinks) => excludeLink(currentLinks, link));
  }

  return { links, loadErrorMessage, reloadInvites, createInvite, revokeInvite };
}

function excludeLink(links: InviteLink[] | null, excludedLink: InviteLink): InviteLink[] {
  return (links ?? []).filter(({ invite }) => invite.id !== excludedLink.invite.id);
}
