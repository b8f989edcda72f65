import type { Invite, InviteLink } from '@weeklane/domain';
import type { ServerConfig } from '../config';

export function buildInviteLink(config: ServerConfig, invite: Invite): InviteLink {
  return { invite, url: `${config.PUBLIC_URL}/join/${invite.code}` };
}
