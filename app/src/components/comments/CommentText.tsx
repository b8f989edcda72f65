import { splitMentions, type Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { Text } from '../primitives/Text';
import { LinkedText } from '../taskDetail/LinkedText';

/** Renders encoded `text`. A mention of the signed-in user also has a tinted background. */
export function CommentText({ text, members }: { text: string; members: readonly Member[] }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { userId } = useSession();

  return (
    <Text>
      {splitMentions(text, members).map(({ displayText, mentionedUserId }, index) =>
        mentionedUserId === null ? (
          <LinkedText key={index} text={displayText} />
        ) : (
          <Text key={index} variant="bodyStrong" color="accent" style={mentionedUserId === userId && styles.ownMention}>
            {displayText}
          </Text>
        ),
      )}
    </Text>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    ownMention: { backgroundColor: colors.accentContainer },
  });
}
