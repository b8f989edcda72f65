import { FileError, runFileOperation } from '@weeklane/app/src/services/files/FileError';
import type { LocalFile, PhotoOptions, PhotoSource } from '@weeklane/app/src/services/files/FileServices';
import {
  calculatePhotoTransform,
  getPhotoName,
  PHOTO_MIME_TYPE,
  PHOTO_QUALITY,
} from '@weeklane/app/src/services/files/photoFormat';

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const mimeType = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

function openFileChooser(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpeg(file: File, options: PhotoOptions): Promise<Blob> {
  const image = await createImageBitmap(file);
  const { crop, outputSize } = calculatePhotoTransform(image, options);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  canvas
    .getContext('2d')
    ?.drawImage(image, crop.originX, crop.originY, crop.width, crop.height, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: PHOTO_MIME_TYPE, quality: PHOTO_QUALITY });
}

/** Both sources open the file chooser. */
export async function pickPhoto(source: PhotoSource, options: PhotoOptions = {}): Promise<LocalFile | null> {
  if (source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied') {
    throw new FileError('camera_denied', 'The camera permission has state=denied');
  }
  const file = await openFileChooser('image/*');
  if (!file) {
    return null;
  }
  const jpeg = await runFileOperation('file_unreadable', () => encodeJpeg(file, options));
  return createLocalFile(jpeg, getPhotoName(file.name));
}

export async function pickFile(): Promise<LocalFile | null> {
  const file = await openFileChooser();
  return file && createLocalFile(file, file.name);
}
