import { expect, test } from 'vitest';
import { findTargetIndex, getRowShift, getSlotOffset } from './reorderGeometry';

const ROW_HEIGHTS = [50, 50, 100, 50];

test.each([
  [-26, 0],
  [-25, 1],
  [50, 1],
  [51, 2],
  [900, 3],
])('findTargetIndex for sourceIndex=1 and offsetY=%i is %i', (offsetY, expected) => {
  expect(findTargetIndex(ROW_HEIGHTS, 1, offsetY)).toBe(expected);
});

test.each([
  [0, -50],
  [1, 0],
  [3, 150],
])('getSlotOffset for sourceIndex=1 and targetIndex=%i is %i', (targetIndex, expected) => {
  expect(getSlotOffset(ROW_HEIGHTS, 1, targetIndex)).toBe(expected);
});

test.each([
  [0, [100, 100, 0, 0]],
  [3, [0, 0, 0, -100]],
])('getRowShift for sourceIndex=2 and targetIndex=%i moves only the passed rows', (targetIndex, expected) => {
  expect(ROW_HEIGHTS.map((_, index) => getRowShift(ROW_HEIGHTS, 2, targetIndex, index))).toEqual(expected);
});
