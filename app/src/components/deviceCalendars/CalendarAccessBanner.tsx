import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSelectedCalendarIds } from '../../hooks/deviceCalendars/useSelectedCalendarIds';
import { Banner } from '../feedback/Banner';

/** Warns that the selected calendars cannot be read, so that a busy day is not mistaken for a free one. */
export function CalendarAccessBanner(): ReactElement {
  const navigation = useNavigation();
  const [, setSelectedIds] = useSelectedCalendarIds();
  return (
    <Banner
      tone="warning"
      icon="calendar-lock-outline"
      title="Phone calendars aren’t showing"
      message="Weeklane can’t read them at the moment."
      actions={[
        { label: 'Check access', onPress: () => navigation.navigate('DeviceCalendars') },
        { label: 'Turn off', accessibilityLabel: 'Turn off phone calendars', onPress: () => setSelectedIds([]) },
      ]}
    />
  );
}
