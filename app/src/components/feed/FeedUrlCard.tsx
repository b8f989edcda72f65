import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { useShowToast } from '../../context/ToastContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { ButtonPair } from '../controls/ButtonPair';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';

export function FeedUrlCard({ url }: { url: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { copyText, shareText } = useServices();
  const showToast = useShowToast();

  async function copyUrl(): Promise<void> {
    await copyText(url);
    showToast({ message: 'Address copied' });
  }

  return (
    <Animated.View entering={FadeIn} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="cardTitle" role="heading" style={styles.title}>
          Your feed address
        </Text>
        <Pill label="On" tone="accent" icon="check" />
      </View>
      <View style={styles.urlBox}>
        <Text variant="detail" selectable>
          {url}
        </Text>
      </View>
      <ButtonPair
        first={{
          label: 'Copy',
          accessibilityLabel: 'Copy address',
          icon: 'content-copy',
          onPress: () => void copyUrl(),
        }}
        second={{
          label: 'Share',
          accessibilityLabel: 'Share address',
          icon: 'share-variant',
          variant: 'secondary',
          onPress: () => void shareText(url),
        }}
      />
      <Text variant="detail" color="onSurfaceVariant">
        Keep it private: anyone who has it can read your deadlines.
      </Text>
    </Animated.View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.md, padding: spacing.lg, borderRadius: radius.large },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    urlBox: { padding: spacing.md, borderRadius: radius.medium, backgroundColor: colors.surfaceVariant },
  });
}
