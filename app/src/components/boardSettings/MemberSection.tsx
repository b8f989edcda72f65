import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import type { BoardAccess } from '../../hooks/boards/useBoardAccess';
import { RolePill } from '../boards/RolePill';
import { Button } from '../controls/Button';
import { Section } from '../layout/Section';
import { Avatar } from '../primitives/Avatar';
import { AnimatedRowGroup } from '../rows/AnimatedRowGroup';
import { ListRow } from '../rows/ListRow';
import { MemberActionSheet } from './MemberActionSheet';

const COLLAPSED_MEMBER_COUNT = 6;

export function MemberSection({ access }: { access: BoardAccess }): ReactElement {
  const { board, members, isOwner, canEditBoard } = access;
  const navigation = useNavigation();
  const { userId } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = members.find((member) => member.id === selectedMemberId);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);

  return (
    <Section label="Members" trailingLabel={String(members.length)}>
      <AnimatedRowGroup>
        {visibleMembers.map((member) => (
          <ListRow
            key={member.id}
            label={member.userId === userId ? `${member.displayName} (you)` : member.displayName}
            value={member.role === 'owner' ? 'Owner' : 'Member'}
            leading={<Avatar person={member} size={32} />}
            trailing={<RolePill isOwner={member.role === 'owner'} />}
            onPress={isOwner && member.userId !== userId ? () => setSelectedMemberId(member.id) : undefined}
          />
        ))}
        {visibleMembers.length < members.length && (
          <Button label={`Show all ${members.length} members`} variant="link" onPress={() => setIsExpanded(true)} />
        )}
      </AnimatedRowGroup>
      {canEditBoard && (
        <Button
          label="Invite people"
          icon="account-plus-outline"
          isCompact
          onPress={() => navigation.navigate('Invite', { boardId: board.id })}
        />
      )}
      {selectedMember && <MemberActionSheet member={selectedMember} onClose={() => setSelectedMemberId(null)} />}
    </Section>
  );
}
