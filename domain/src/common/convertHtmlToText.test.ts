import { expect, test } from 'vitest';
import { convertHtmlToText } from './convertHtmlToText';

test.each([
  { notes: '<b>Agenda</b><br>Q&amp;A', expected: 'Agenda\nQ&A' },
  { notes: '<ul><li>Demo</li><li>Questions</li></ul>', expected: '• Demo\n• Questions' },
  { notes: '<a href="https://meet.example/1">Join</a>', expected: 'Join (https://meet.example/1)' },
  { notes: '<a href="https://meet.example/1">https://meet.<wbr>example/1</a>', expected: 'https://meet.example/1' },
])('$notes becomes $expected', ({ notes, expected }) => {
  expect(convertHtmlToText(notes)).toBe(expected);
});

test('addresses in angle brackets are kept', () => {
  expect(convertHtmlToText('Ana <a@studio.example> <https://meet.example>')).toBe(
    'Ana <a@studio.example> <https://meet.example>',
  );
});
