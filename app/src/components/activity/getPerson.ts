import type { Member } from '@weeklane/domain';

export type Person = Pick<Member, 'displayName' | 'avatarUrl'>;

const UNKNOWN_PERSON: Person = { displayName: 'Someone', avatarUrl: null };

export function getPerson(members: readonly Member[], userId: string | null): Person {
  return members.find((member) => member.userId === userId) ?? UNKNOWN_PERSON;
}
