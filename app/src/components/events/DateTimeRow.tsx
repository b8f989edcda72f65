import type { LocalDateTime } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { spacing } from '../../styles/tokens';
import { ChipRow } from '../controls/ChipRow';
import { DateTimeChip } from '../pickers/DateTimeChip';
import { Text } from '../primitives/Text';

interface DateTimeRowProps {
  label: string;
  value: LocalDateTime;
  hasTime: boolean;
  isInvalid?: boolean;
  onChange: (value: LocalDateTime) => void;
}

export function DateTimeRow({ label, value, hasTime, isInvalid, onChange }: DateTimeRowProps): ReactElement {
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <View style={[styles.field, !isLargeFontScale && styles.row]}>
      <Text color={isInvalid ? 'danger' : 'onSurface'}>{label}</Text>
      <ChipRow>
        <DateTimeChip label={`${label} date`} mode="date" value={value} onChange={onChange} />
        {hasTime && <DateTimeChip label={`${label} time`} mode="time" value={value} onChange={onChange} />}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
