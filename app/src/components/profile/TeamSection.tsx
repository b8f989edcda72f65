import { useNavigation } from '@react-navigation/native';
import { listTeamMembers, type TeamMember } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useData } from '../../hooks/data/useData';
import { formatCount } from '../../services/formatting/formatCount';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../styles/tokens';
import { Section } from '../layout/Section';
import { VirtualList } from '../lists/VirtualList';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

function TeamMemberButton({ member, onPress }: { member: TeamMember; onPress: () => void }): ReactElement {
  const label = `${member.displayName}, ${formatCount(member.sharedBoardCount, 'board')} in common`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.member}>
      <Avatar person={member} size={44} />
      <Text
        variant="detail"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {member.displayName}
      </Text>
    </Touchable>
  );
}

export function TeamSection(): ReactElement {
  const navigation = useNavigation();
  const { card } = useTheme();
  const { userId } = useSession();
  const members = useData((data) => listTeamMembers(data, userId));

  if (members.length === 0) {
    return (
      <Section label="Team">
        <RowGroup>
          <ListRow
            icon="account-multiple-outline"
            label="Just you so far"
            detail="People you invite to a board appear here"
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section label="Team" trailingLabel={formatCount(members.length, 'person', 'people')}>
      <View style={card}>
        <VirtualList
          horizontal
          showsHorizontalScrollIndicator={false}
          isAnimated
          data={members}
          contentContainerStyle={styles.list}
          keyExtractor={(member) => member.userId}
          renderItem={({ item }) => (
            <TeamMemberButton
              member={item}
              onPress={() => navigation.navigate('MemberTasks', { userId: item.userId })}
            />
          )}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
  member: { width: 88, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});
