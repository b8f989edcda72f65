import { buildSystemEvent } from '@weeklane/dev/app/deviceCalendars/buildSystemEvent';
import { FakeDeviceCalendars } from '@weeklane/dev/app/deviceCalendars/FakeDeviceCalendars';
import { SAMPLE_CALENDARS } from '@weeklane/dev/app/deviceCalendars/sampleCalendars';
import { expect, test, vi } from 'vitest';
import type { SystemEvent } from './DeviceCalendarService';
import { readDeviceEvents } from './readDeviceCalendars';

const QUERY = {
  calendarIds: ['work'],
  dateRange: { firstDate: '2027-03-22', lastDate: '2027-03-28' },
  timeZone: 'Europe/Berlin',
};
const TIME_ZONES = ['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const WORK_EVENT = buildSystemEvent({
  calendarId: 'work',
  start: '2027-03-23T09:00:00.000Z',
  end: '2027-03-23T10:00:00.000Z',
});

function createService(...eventFields: Partial<SystemEvent>[]) {
  const service = new FakeDeviceCalendars();
  service.permission = 'granted';
  service.calendars = SAMPLE_CALENDARS;
  service.events = eventFields.map((fields) => ({ ...WORK_EVENT, ...fields }));
  return service;
}

test.each(TIME_ZONES)('an Android all-day event keeps its date for an account in %s', async (timeZone) => {
  const service = createService({ allDay: true, start: '2027-03-22T00:00:00.000Z', end: '2027-03-23T00:00:00.000Z' });

  const { events } = await readDeviceEvents(service, { ...QUERY, timeZone });

  expect(events).toMatchObject([{ allDay: true, start: '2027-03-22', end: '2027-03-22' }]);
});

test.each(TIME_ZONES)('an iOS all-day event at UTC+14 keeps its date for an account in %s', async (timeZone) => {
  const service = createService({ allDay: true, start: '2027-03-21T10:00:00.000Z', end: '2027-03-22T09:59:59.000Z' });
  service.allDayTimeZone = 'Pacific/Kiritimati';

  const { events } = await readDeviceEvents(service, { ...QUERY, timeZone });

  expect(events).toMatchObject([{ allDay: true, start: '2027-03-22', end: '2027-03-22' }]);
});

test('an iOS all-day event keeps its dates across a daylight-saving change', async () => {
  const service = createService({ allDay: true, start: '2027-03-26T23:00:00.000Z', end: '2027-03-29T21:59:59.000Z' });
  service.allDayTimeZone = 'Europe/Berlin';

  const { events } = await readDeviceEvents(service, QUERY);

  expect(events).toMatchObject([{ start: '2027-03-27', end: '2027-03-29' }]);
});

test('an all-day event on the day before dateRange is left out', async () => {
  const service = createService({ allDay: true, start: '2027-03-21T00:00:00.000Z', end: '2027-03-22T00:00:00.000Z' });

  const { events } = await readDeviceEvents(service, QUERY);

  expect(events).toEqual([]);
});

test('two occurrences with the same id have different keys', async () => {
  const service = createService({}, { start: '2027-03-24T09:00:00.000Z', end: '2027-03-24T10:00:00.000Z' });

  const { events } = await readDeviceEvents(service, QUERY);

  expect(new Set(events.map((event) => event.key)).size).toBe(2);
});

test('an event without a title gets a default title', async () => {
  const { events } = await readDeviceEvents(createService({ title: null }), QUERY);

  expect(events).toMatchObject([{ title: 'Untitled event' }]);
});

test('listEvents is not called when no selected calendar exists', async () => {
  const service = createService({});
  const listEvents = vi.spyOn(service, 'listEvents');

  await readDeviceEvents(service, { ...QUERY, calendarIds: ['deleted'] });

  expect(listEvents).not.toHaveBeenCalled();
});
