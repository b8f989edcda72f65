import { isRecurringItem, type AgendaOccurrenceItem } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import { describeEventItem } from '../../services/formatting/agendaText';
import type { IconName } from '../../styles/icons';
import { spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createAgendaRowStyles } from './agendaRowStyles';

export interface OccurrenceContentProps<Item = AgendaOccurrenceItem> {
  item: Item;
  /** The line under the title, left out when empty. */
  detail: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface OccurrenceButtonProps extends OccurrenceContentProps {
  /** Names the device calendar or the board that the occurrence belongs to. */
  source?: { icon: IconName; label: string };
  accessibilityHint?: string;
  onPress: () => void;
}

export function OccurrenceButton(props: OccurrenceButtonProps): ReactElement {
  const { item, detail, leading, trailing, source, accessibilityHint, onPress } = props;
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const { formatter } = useAccountTime();
  const titleLineLimit = useLineLimit(2);
  const detailLineLimit = useLineLimit(1);
  const { title, color } = item.occurrence;
  const label = [describeEventItem(item, formatter), source?.label].filter(Boolean).join(', ');

  return (
    <Touchable label={label} accessibilityHint={accessibilityHint} onPress={onPress} style={rowStyles.content}>
      {leading}
      <View style={rowStyles.summary}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={titleLineLimit} style={styles.lineText}>
            {title}
          </Text>
          {isRecurringItem(item) && <Icon name="repeat" size={15} />}
        </View>
        {detail !== '' && (
          <Text variant="detail" color="onSurfaceVariant" numberOfLines={detailLineLimit} isTabular>
            {detail}
          </Text>
        )}
        {source && (
          <View style={[styles.line, styles.source]}>
            <Icon name={source.icon} size={14} color={color} />
            <Text variant="captionStrong" color={color} numberOfLines={detailLineLimit} style={styles.lineText}>
              {source.label}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lineText: { flexShrink: 1 },
  source: { marginTop: 2 },
});
