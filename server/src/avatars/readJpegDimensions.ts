interface ImageDimensions {
  width: number;
  height: number;
}

const START_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd8]);
/** Start of frame: baseline, extended sequential and progressive. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;

/** Byte offsets from the start of a frame segment's marker. */
const HEIGHT_OFFSET = 5;
const WIDTH_OFFSET = 7;
const FRAME_HEADER_BYTES = 9;

/** Reads the frame header without decoding the image. Returns null unless `content` is a JPEG. */
export function readJpegDimensions(content: Buffer): ImageDimensions | null {
  if (!content.subarray(0, MARKER_BYTES).equals(START_OF_IMAGE_MARKER)) {
    return null;
  }
  let offset = MARKER_BYTES;
  while (offset + FRAME_HEADER_BYTES <= content.length && content[offset] === MARKER_PREFIX) {
    if (FRAME_MARKERS.includes(content.readUInt16BE(offset))) {
      return {
        width: content.readUInt16BE(offset + WIDTH_OFFSET),
        height: content.readUInt16BE(offset + HEIGHT_OFFSET),
      };
    }
    const segmentLength = content.readUInt16BE(offset + MARKER_BYTES);
    offset += MARKER_BYTES + segmentLength;
  }
  return null;
}
