import { expect, test } from 'vitest';
import { foldText } from './text';

test.each([
  { text: 'Send DRAFT', expected: 'send draft' },
  { text: 'Crème Brûlée', expected: 'creme brulee' },
  { text: 'Straße', expected: 'strasse' },
  { text: 'Łódź', expected: 'lodz' },
  { text: 'Ærø', expected: 'aero' },
  { text: 'Đà Nẵng', expected: 'da nang' },
  { text: 'DİYARBAKIR Diyarbakır', expected: 'diyarbakir diyarbakir' },
  { text: 'ΟΔΟΣ οδός', expected: 'οδοσ οδοσ' },
  { text: 'שָׁלוֹם', expected: 'שלום' },
  { text: 'Ｑ３ ﬁgures', expected: 'q3 figures' },
  { text: 'Ada’s', expected: "ada's" },
  { text: 'किताब', expected: 'किताब' },
])('foldText turns $text into $expected', ({ text, expected }) => {
  expect(foldText(text)).toBe(expected);
});
