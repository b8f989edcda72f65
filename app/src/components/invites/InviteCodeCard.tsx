import type { InviteLink } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import { useInviteSharing } from '../../hooks/invites/useInviteSharing';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { ButtonPair } from '../controls/ButtonPair';
import { Text } from '../primitives/Text';

export function InviteCodeCard({ link, boardName }: { link: InviteLink; boardName: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const sharing = useInviteSharing(link, boardName);

  return (
    <Animated.View entering={FadeIn} style={styles.card}>
      <View style={styles.codeBox}>
        <Text
          variant="display"
          color="accent"
          isCentered
          isTabular
          selectable
          aria-label={`Invite code ${Array.from(link.invite.code).join(' ')}`}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.code}
        >
          {sharing.codeText}
        </Text>
        <Text variant="detail" color="accent" isCentered>
          Works for one person, until {sharing.expiryText}
        </Text>
      </View>
      <Button label="Share invite" icon="share-variant" onPress={sharing.shareInvite} />
      <ButtonPair
        first={{ label: 'Copy code', icon: 'content-copy', variant: 'secondary', onPress: sharing.copyCode }}
        second={{ label: 'Copy link', icon: 'link-variant', variant: 'secondary', onPress: sharing.copyLink }}
      />
    </Animated.View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.sm, padding: spacing.lg, borderRadius: radius.large },
    codeBox: {
      gap: spacing.xs,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.lg,
      borderRadius: radius.medium,
      backgroundColor: colors.accentContainer,
    },
    code: { letterSpacing: 4 },
  });
}
