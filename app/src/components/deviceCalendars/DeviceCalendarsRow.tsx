import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceCalendars, type DeviceCalendarStatus } from '../../hooks/deviceCalendars/useDeviceCalendars';
import { useSelectedCalendarIds } from '../../hooks/deviceCalendars/useSelectedCalendarIds';
import { ListRow } from '../rows/ListRow';

function formatSelection(status: DeviceCalendarStatus, selectedCount: number): string | undefined {
  if (status === 'loading') {
    return undefined;
  }
  if (status !== 'granted') {
    return 'No access';
  }
  return selectedCount === 0 ? 'Off' : `${selectedCount} shown`;
}

export function DeviceCalendarsRow(): ReactElement {
  const navigation = useNavigation();
  const [selectedIds] = useSelectedCalendarIds();
  const hasSelection = selectedIds.length > 0;
  const { status, calendars } = useDeviceCalendars({ isEnabled: hasSelection });
  const selectedCount = calendars.filter(({ id }) => selectedIds.includes(id)).length;
  return (
    <ListRow
      icon="calendar-multiple"
      label="Phone calendars"
      value={hasSelection ? formatSelection(status, selectedCount) : 'Off'}
      onPress={() => navigation.navigate('DeviceCalendars')}
    />
  );
}
