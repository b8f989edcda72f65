import { expect, test } from 'vitest';
import { calculatePhotoTransform, getPhotoName } from './photoFormat';

test('a large photo is scaled to 2048 pixels on its longer side', () => {
  expect(calculatePhotoTransform({ width: 3024, height: 4032 }, {}).outputSize).toEqual({ width: 1536, height: 2048 });
});

test('a small photo keeps its size', () => {
  expect(calculatePhotoTransform({ width: 800, height: 600 }, {}).outputSize).toEqual({ width: 800, height: 600 });
});

test('squareSize crops the center of the photo', () => {
  expect(calculatePhotoTransform({ width: 800, height: 600 }, { squareSize: 256 })).toEqual({
    crop: { originX: 100, originY: 0, width: 600, height: 600 },
    outputSize: { width: 256, height: 256 },
  });
});

test('getPhotoName replaces a HEIC extension', () => {
  expect(getPhotoName('IMG_0042.HEIC')).toBe('IMG_0042.jpg');
});
