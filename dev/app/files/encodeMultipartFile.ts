const BOUNDARY = 'weeklane-test-boundary';

export const MULTIPART_HEADERS = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };

/** Returns a body with the one field `file`. Jest's React Native environment has no FormData that Node.js can send. */
export function encodeMultipartFile(content: Buffer, mimeType: string): Buffer {
  const disposition = 'Content-Disposition: form-data; name="file"; filename="upload"';
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${disposition}\r\nContent-Type: ${mimeType}\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}
