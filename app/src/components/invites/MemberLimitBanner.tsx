import { useNavigation } from '@react-navigation/native';
import { getEffectivePlan, listCurrentMembers, PLAN_LIMITS } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useNow } from '../../context/TimeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useData } from '../../hooks/data/useData';
import { Banner } from '../feedback/Banner';

/** The current user must own the board, because the owner's plan sets the limit. */
export function MemberLimitBanner({ boardId }: { boardId: string }): ReactElement | null {
  const navigation = useNavigation();
  const plan = getEffectivePlan(useCurrentUser(), useNow());
  const memberCount = useData((data) => listCurrentMembers(data, boardId).length);
  const { maxMembersPerBoard } = PLAN_LIMITS[plan];
  const upgradeAction = {
    label: 'See Pro',
    onPress: () => navigation.navigate('Paywall', { limitCode: 'member_limit' }),
  };

  if (memberCount < maxMembersPerBoard) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="account-group"
      title="This board is full"
      message={`Your plan allows ${maxMembersPerBoard} members on a board. Nobody else can join until you make room.`}
      actions={plan === 'free' ? [upgradeAction] : []}
    />
  );
}
