import type { ReactElement } from 'react';
import { refreshDeviceCalendars } from '../../hooks/deviceCalendars/useDeviceCalendarQuery';
import { useSelectedCalendarIds } from '../../hooks/deviceCalendars/useSelectedCalendarIds';
import type { DeviceCalendar } from '../../services/deviceCalendars/DeviceCalendarService';
import { findNearestColor } from '../../services/deviceCalendars/findNearestColor';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Section } from '../layout/Section';
import { IconTile } from '../rows/IconTile';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

function CalendarSwitch({ calendar }: { calendar: DeviceCalendar }): ReactElement {
  const [selectedIds, setSelectedIds] = useSelectedCalendarIds();
  const otherIds = selectedIds.filter((id) => id !== calendar.id);
  return (
    <SwitchRow
      label={calendar.name}
      leading={<IconTile icon="calendar-blank" color={findNearestColor(calendar.hexColor)} />}
      value={selectedIds.includes(calendar.id)}
      onChange={(isSelected) => setSelectedIds(isSelected ? [...otherIds, calendar.id] : otherIds)}
    />
  );
}

export function DeviceCalendarList({ calendars }: { calendars: DeviceCalendar[] }): ReactElement {
  if (calendars.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No calendars on this phone"
        message="Add an account in your phone’s calendar app, and its calendars show up here."
      >
        <Button label="Check again" icon="refresh" variant="secondary" onPress={refreshDeviceCalendars} />
      </EmptyState>
    );
  }

  // iOS returns the calendars in no fixed order.
  const sortedCalendars = [...calendars].sort(
    (left, right) => left.accountName.localeCompare(right.accountName) || left.name.localeCompare(right.name),
  );
  const accountNames = [...new Set(sortedCalendars.map((calendar) => calendar.accountName))];

  return (
    <>
      <Banner
        tone="info"
        icon="cellphone-lock"
        title="Pick the calendars to show"
        message="Their events show on Home and Schedule and count as busy time. They never leave this phone."
      />
      {accountNames.map((accountName) => (
        <Section key={accountName} label={accountName}>
          <RowGroup>
            {sortedCalendars
              .filter((calendar) => calendar.accountName === accountName)
              .map((calendar) => (
                <CalendarSwitch key={calendar.id} calendar={calendar} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
