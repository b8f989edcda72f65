import { getTimeBlock, type AgendaOccurrenceItem, type EventDaySpan } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { formatEventDetail } from '../../services/formatting/agendaText';
import { radius } from '../../styles/tokens';
import { createAgendaRowStyles } from './agendaRowStyles';
import { EventButton } from './EventButton';
import { MoveBlockButton } from './MoveBlockButton';
import { RowTime } from './RowTime';

function SpanTime({ span: { startMinute, endMinute } }: { span: EventDaySpan }): ReactElement {
  const { formatter } = useAccountTime();
  const endText = endMinute === null ? null : formatter.formatMinuteOfDay(endMinute);
  if (startMinute !== null) {
    return <RowTime text={formatter.formatMinuteOfDay(startMinute)} caption={endText ?? 'starts'} />;
  }
  return endText === null ? <RowTime text="All day" /> : <RowTime text={endText} caption="ends" />;
}

export const AgendaEventRow = memo(function AgendaEventRow({ item }: { item: AgendaOccurrenceItem }): ReactElement {
  const { colors } = useTheme();
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const now = useNow();
  const block = getTimeBlock(item);
  const colorBar = (
    <View style={rowStyles.leading}>
      <View style={[styles.colorBar, { backgroundColor: colors[item.occurrence.color] }]} />
    </View>
  );
  return (
    <View style={rowStyles.card}>
      {block && (
        <View style={rowStyles.leading}>
          <MoveBlockButton block={block} />
        </View>
      )}
      <EventButton
        item={item}
        detail={formatEventDetail(item, now)}
        leading={block ? null : colorBar}
        trailing={<SpanTime span={item.span} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  colorBar: { width: 4, height: 36, borderRadius: radius.full },
});
