import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountTime } from '../../context/TimeContext';
import { getTimeZoneCity } from '../../services/formatting/timeZoneOptions';
import { DeviceCalendarsRow } from '../deviceCalendars/DeviceCalendarsRow';
import { Section } from '../layout/Section';
import { WorkingHoursRow } from '../planner/WorkingHoursRow';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function CalendarSection(): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useAccountTime();
  return (
    <Section label="Calendar">
      <RowGroup>
        <ListRow
          icon="earth"
          label="Time zone"
          value={getTimeZoneCity(timeZone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <WorkingHoursRow />
        <DeviceCalendarsRow />
        <ListRow
          icon="calendar-sync-outline"
          label="Calendar feed"
          detail="Your deadlines in other calendars"
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </RowGroup>
    </Section>
  );
}
