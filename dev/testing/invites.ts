import { createInvite } from '@weeklane/app/src/services/api/inviteApi';
import { generateInviteCode, type Invite } from '@weeklane/domain';
import type { TestTeam } from './createTeam';
import { TestUser } from './TestUser';

type OwnedBoard = Pick<TestTeam, 'owner' | 'boardId'>;

export async function createTestInvite({ owner, boardId }: OwnedBoard, email?: string): Promise<Invite> {
  const { invite } = await createInvite(owner.api, boardId, { code: generateInviteCode(crypto), email });
  return invite;
}

export async function addNewMembers({ owner, boardId }: OwnedBoard, displayNames: string[]): Promise<void> {
  for (const displayName of displayNames) {
    await owner.addMember(boardId, await TestUser.signUp(owner.apiUrl, displayName));
  }
}
