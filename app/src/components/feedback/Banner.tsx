import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Shown beside the title, or under the message when there is one. */
  actions?: { label: string; accessibilityLabel?: string; onPress: () => void }[];
}

/** A tinted card for a notice or for help. */
export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  const color = getToneForeground(tone);
  const hasActionRow = message !== undefined && actions.length > 0;
  const actionButtons = actions.map(({ label, accessibilityLabel, onPress }) => (
    <Touchable key={label} label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.action}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  ));

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} />
      </View>
      <View style={[styles.body, hasActionRow && styles.bodyAboveActions]}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="detail" color={color}>
            {message}
          </Text>
        )}
        {hasActionRow && <View style={styles.actionRow}>{actionButtons}</View>}
      </View>
      {!hasActionRow && actionButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.medium },
  icon: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  body: { flex: 1, gap: 2, paddingVertical: 11 },
  bodyAboveActions: { paddingBottom: 0 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
