import {
  boardReferenceSchema,
  inviteLinkSchema,
  inviteListSchema,
  type Invite,
  type InviteCreationRequest,
  type InviteLink,
} from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

export async function createInvite(
  api: ApiClient,
  boardId: string,
  request: InviteCreationRequest,
): Promise<InviteLink> {
  return parseResponse(inviteLinkSchema, await api.post(`/boards/${boardId}/invites`, request));
}

export async function listOpenInvites(api: ApiClient, boardId: string): Promise<InviteLink[]> {
  return parseResponse(inviteListSchema, await api.get(`/boards/${boardId}/invites`)).invites;
}

export async function revokeInvite(api: ApiClient, invite: Invite): Promise<void> {
  await api.delete(`/boards/${invite.boardId}/invites/${invite.id}`);
}

/** Returns the id of the board. */
export async function acceptInvite(api: ApiClient, code: string): Promise<string> {
  return parseResponse(boardReferenceSchema, await api.post('/invites/accept', { code })).boardId;
}
