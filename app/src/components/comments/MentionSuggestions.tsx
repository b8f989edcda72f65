import type { Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface MentionSuggestionsProps {
  members: Member[];
  onPick: (member: Member) => void;
}

const FADE_DURATION_MS = 150;

/** One scrolling row, because a list would not fit above the keyboard of a small device. */
export function MentionSuggestions({ members, onPick }: MentionSuggestionsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {members.map((member) => (
          <Touchable
            key={member.id}
            label={`Mention ${member.displayName}`}
            onPress={() => onPick(member)}
            style={styles.touchTarget}
          >
            <View style={styles.suggestion}>
              <Avatar person={member} />
              <Text variant="bodyStrong">{member.displayName}</Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </Animated.View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'flex-end' },
    suggestion: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: 5,
      paddingRight: 14,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
  });
}
