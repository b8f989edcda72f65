import { expect, test } from 'vitest';
import { buildEvent } from '../../test/builders';
import { mergeFields } from './mergeFields';

const EARLIER = '2027-01-12T10:00:00.000Z';
const LATER = '2027-01-12T11:00:00.000Z';

test('an earlier write loses only the field that was written later', () => {
  const { row } = mergeFields(buildEvent(), { title: 'Later' }, LATER);

  const result = mergeFields(row, { title: 'Earlier', notes: 'Kept' }, EARLIER);

  expect(result).toMatchObject({
    row: { title: 'Later', notes: 'Kept', updatedAt: LATER },
    supersededFields: ['title'],
  });
});

test('a tie goes to the later arrival', () => {
  const { row } = mergeFields(buildEvent(), { title: 'First' }, LATER);

  expect(mergeFields(row, { title: 'Second' }, LATER).row.title).toBe('Second');
});

test('start, end and allDay share one write time', () => {
  const { row } = mergeFields(buildEvent(), { end: '2027-01-12T18:00:00.000Z' }, LATER);

  const result = mergeFields(row, { start: '2027-01-13', end: '2027-01-13', allDay: true }, EARLIER);

  expect(result.supersededFields).toEqual(['start', 'end', 'allDay']);
});
