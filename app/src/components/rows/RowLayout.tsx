import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../styles/icons';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { IconTile } from './IconTile';

export interface RowContentProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  icon?: IconName;
  /** Replaces the icon tile, such as with an Avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface RowLayoutProps extends RowContentProps {
  /** Shown under the label and the detail. */
  footer?: ReactNode;
  /** Shown after the label. */
  children?: ReactNode;
}

/** The layout of a row, without behavior. Use it directly for a row that is not itself a control. */
export function RowLayout({
  label,
  detail,
  icon,
  leading,
  isDestructive,
  footer,
  children,
}: RowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'onSurface'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50, paddingVertical: spacing.xs },
  labels: { flex: 1, paddingVertical: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
});
