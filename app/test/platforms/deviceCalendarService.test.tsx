import { Platform } from 'react-native';
import { createDeviceCalendarService } from '../../src/services/deviceCalendars/createDeviceCalendarService';

const mockGetPermissions = jest.fn<Promise<object>, []>();
const mockGetCalendars = jest.fn<Promise<object[]>, [string]>();
const mockListEvents = jest.fn<Promise<object[]>, []>();

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: () => mockGetPermissions(),
  getCalendars: (entityType: string) => mockGetCalendars(entityType),
  listEvents: () => mockListEvents(),
}));

const RANGE = { start: '2027-01-12T00:00:00.000Z', end: '2027-01-13T00:00:00.000Z' };
const NATIVE_EVENT = { id: '7', calendarId: '1', startDate: RANGE.start, endDate: RANGE.end, allDay: false };

const service = createDeviceCalendarService(() => ({
  timeZone: 'Asia/Tokyo',
  uses24HourClock: true,
  isDayBeforeMonth: true,
  deviceName: 'Test device',
}));

test('all-day events are read in UTC on Android and in the device’s zone on iOS', () => {
  expect(service.getAllDayTimeZone()).toBe(Platform.select({ android: 'UTC', ios: 'Asia/Tokyo' }));
});

test.each([
  { granted: true, canAskAgain: false, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('granted=$granted with canAskAgain=$canAskAgain is $expected', async ({ expected, ...response }) => {
  mockGetPermissions.mockResolvedValue(response);

  expect(await service.getPermission()).toBe(expected);
});

test('only calendars with isVisible=false are left out', async () => {
  mockGetCalendars.mockResolvedValue([{ id: '1', isVisible: true }, { id: '2', isVisible: false }, { id: '3' }]);

  expect(await service.listCalendars()).toMatchObject([{ id: '1' }, { id: '3' }]);
});

test('a calendar whose title and source are null gets default names', async () => {
  mockGetCalendars.mockResolvedValue([{ id: '1', title: null, source: null, color: null }]);

  expect(await service.listCalendars()).toMatchObject([{ name: 'Untitled calendar', accountName: 'On this phone' }]);
});

test('a cancelled event is left out', async () => {
  mockListEvents.mockResolvedValue([NATIVE_EVENT, { ...NATIVE_EVENT, id: '8', status: 'canceled' }]);

  expect(await service.listEvents(['1'], RANGE)).toMatchObject([{ id: '7' }]);
});
