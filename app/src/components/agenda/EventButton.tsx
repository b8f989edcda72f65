import { useNavigation } from '@react-navigation/native';
import type { AgendaEventItem } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { describeEventItem } from '../../services/formatting/agendaText';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createAgendaRowStyles } from './agendaRowStyles';

interface EventButtonProps {
  item: AgendaEventItem;
  /** The line under the title, left out when empty. */
  detail: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The content of an event's card. It opens the event. */
export function EventButton({ item, detail, leading, trailing }: EventButtonProps): ReactElement {
  const navigation = useNavigation();
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const { formatter } = useAccountTime();
  return (
    <Touchable
      label={describeEventItem(item, formatter)}
      onPress={() => navigation.navigate('EventEditor', { eventId: item.occurrence.id })}
      style={rowStyles.content}
    >
      {leading}
      <View style={rowStyles.summary}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.occurrence.title}
        </Text>
        {detail !== '' && (
          <Text variant="detail" color="onSurfaceVariant" numberOfLines={1} isTabular>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
