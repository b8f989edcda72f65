import { expect, test } from 'vitest';
import { buildDataset, runMutation } from '../../../test/builders';
import { buildSeries } from '../../../test/seriesBuilders';
import type { EventException } from '../eventSchemas';

const EARLIER = '2027-01-12T10:00:00.000Z';
const LATER = '2027-01-12T11:00:00.000Z';

/** Applies `values` with an earlier write time after 2027-03-02 was renamed to "Demo". */
function applyStaleChange(occurrenceKey: string, values: EventException) {
  const series = buildSeries('FREQ=DAILY');
  const data = buildDataset({ events: [series] });
  const type = 'updateEventOccurrence';
  const eventId = series.id;
  runMutation(data, { type, args: { eventId, occurrenceKey: '2027-03-02', title: 'Demo' } }, { writeTime: LATER });
  const { supersededFields } = runMutation(
    data,
    { type, args: { eventId, occurrenceKey, ...values } },
    { writeTime: EARLIER },
  );
  return { supersededFields, exceptions: data.events.get(eventId)?.exceptions };
}

test('an earlier write to another occurrence is kept', () => {
  const { exceptions } = applyStaleChange('2027-03-03', { title: 'Review' });

  expect(exceptions).toEqual({ '2027-03-02': { title: 'Demo' }, '2027-03-03': { title: 'Review' } });
});

test('an earlier write to the same occurrence loses only the field that both wrote', () => {
  const result = applyStaleChange('2027-03-02', { title: 'Review', color: 'pink' });

  expect(result).toEqual({
    supersededFields: ['title'],
    exceptions: { '2027-03-02': { title: 'Demo', color: 'pink' } },
  });
});

test('a start without an end is rejected', () => {
  expect(() => applyStaleChange('2027-03-03', { start: '2027-03-04' })).toThrow('all or none of start, end and allDay');
});
