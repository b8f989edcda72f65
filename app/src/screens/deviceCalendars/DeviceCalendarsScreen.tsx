import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { CalendarAccessDenied } from '../../components/deviceCalendars/CalendarAccessDenied';
import { CalendarAccessIntro } from '../../components/deviceCalendars/CalendarAccessIntro';
import { DeviceCalendarList } from '../../components/deviceCalendars/DeviceCalendarList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { refreshDeviceCalendars } from '../../hooks/deviceCalendars/useDeviceCalendarQuery';
import { useDeviceCalendars } from '../../hooks/deviceCalendars/useDeviceCalendars';

export function DeviceCalendarsScreen(): ReactElement {
  const { status, calendars, requestPermission } = useDeviceCalendars();
  return (
    <Screen header={<StackHeader title="Phone calendars" />}>
      {status === 'undetermined' ? (
        <CalendarAccessIntro onContinue={requestPermission} />
      ) : (
        <ScrollContent>
          {status === 'loading' && <Skeleton />}
          {status === 'denied' && <CalendarAccessDenied />}
          {status === 'granted' && <DeviceCalendarList calendars={calendars} />}
          {status === 'error' && (
            <EmptyState
              icon="calendar-alert-outline"
              tone="warning"
              title="Couldn’t read your calendars"
              message="Something went wrong on this phone. Your Weeklane events aren’t affected."
            >
              <Button label="Try again" icon="refresh" onPress={refreshDeviceCalendars} />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
