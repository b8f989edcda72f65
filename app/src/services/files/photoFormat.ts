import type { PhotoOptions } from './FileServices';

export const PHOTO_MIME_TYPE = 'image/jpeg';
export const PHOTO_QUALITY = 0.8;

const MAX_PHOTO_SIDE_PIXELS = 2048;

interface Size {
  width: number;
  height: number;
}

interface PhotoTransform {
  crop: Size & { originX: number; originY: number };
  outputSize: Size;
}

export function calculatePhotoTransform({ width, height }: Size, { squareSize }: PhotoOptions): PhotoTransform {
  if (squareSize !== undefined) {
    const side = Math.min(width, height);
    const origin = { originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2) };
    return { crop: { ...origin, width: side, height: side }, outputSize: { width: squareSize, height: squareSize } };
  }
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return {
    crop: { originX: 0, originY: 0, width, height },
    outputSize: { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) },
  };
}

/** `originalName` is missing for a photo from the camera. */
export function getPhotoName(originalName?: string | null): string {
  return originalName ? `${originalName.replace(/\.\w+$/, '')}.jpg` : 'Photo.jpg';
}
