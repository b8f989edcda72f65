import { convertHtmlToText, type DeviceEvent } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { formatEventTimes } from '../../services/formatting/agendaText';
import { IconButton } from '../controls/IconButton';
import { Section } from '../layout/Section';
import { Sheet } from '../overlays/Sheet';
import { IconTile } from '../rows/IconTile';
import { ListRow } from '../rows/ListRow';
import { LinkedText } from '../taskDetail/LinkedText';

export function DeviceEventSheet({ event, onClose }: { event: DeviceEvent; onClose: () => void }): ReactElement {
  const { formatter, timeZone } = useAccountTime();
  const { label, detail } = formatEventTimes(event, timeZone, formatter);
  return (
    <Sheet
      title={event.title}
      action={<IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        <ListRow leading={<IconTile icon="clock-outline" color={event.color} />} label={label} detail={detail} />
        {event.location !== null && (
          <ListRow leading={<IconTile icon="map-marker-outline" color={event.color} />} label={event.location} />
        )}
        <ListRow
          leading={<IconTile icon="cellphone" color={event.color} />}
          label={event.calendarName}
          detail="Read-only. Edit it in your calendar app."
        />
      </View>
      {event.notes !== null && (
        <Section label="Notes">
          <LinkedText text={convertHtmlToText(event.notes)} selectable />
        </Section>
      )}
    </Sheet>
  );
}
