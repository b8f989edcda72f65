const START_OF_IMAGE_AND_JFIF_SEGMENT = 'ffd8ffe000104a46494600010100000100010000';
const END_OF_IMAGE = 'ffd9';

function toUint16Hex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns the segments of a grayscale JPEG without its pixel data. */
export function buildJpegHeader(width: number, height: number): Buffer {
  const frameSegment = `ffc0000b08${toUint16Hex(height)}${toUint16Hex(width)}01011100`;
  return Buffer.from(START_OF_IMAGE_AND_JFIF_SEGMENT + frameSegment + END_OF_IMAGE, 'hex');
}
