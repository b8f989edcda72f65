import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../styles/icons';
import type { ColorName } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { IconTile } from './IconTile';

interface FactRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
}

/** A read-only row whose description takes several lines. */
export function FactRow({ icon, iconColor, title, description }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
