import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { FileError, runFileOperation } from './FileError';
import type { LocalFile, PhotoOptions, PhotoSource } from './FileServices';
import { calculatePhotoTransform, getPhotoName, PHOTO_MIME_TYPE, PHOTO_QUALITY } from './photoFormat';

async function launchPhotoPicker(source: PhotoSource, isSquare: boolean): Promise<ImagePickerResult> {
  const pickerOptions: ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: isSquare, aspect: [1, 1] };
  if (source === 'library') {
    return runFileOperation('file_unreadable', () => launchImageLibraryAsync(pickerOptions));
  }
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new FileError('camera_denied', `The camera permission has status=${permission.status}`);
  }
  return runFileOperation('camera_unavailable', () => launchCameraAsync(pickerOptions));
}

/** Encoding the pixels again converts HEIC and drops all EXIF data, including the location. */
async function encodeJpeg(uri: string, options: PhotoOptions): Promise<string> {
  // The decoded image has the upright size; a picker may report the size before the EXIF rotation.
  const originalImage = await ImageManipulator.manipulate(uri).renderAsync();
  const { crop, outputSize } = calculatePhotoTransform(originalImage, options);
  const outputImage = await ImageManipulator.manipulate(originalImage).crop(crop).resize(outputSize).renderAsync();
  const result = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  originalImage.release();
  outputImage.release();
  return result.uri;
}

export async function pickPhoto(source: PhotoSource, options: PhotoOptions = {}): Promise<LocalFile | null> {
  const { assets } = await launchPhotoPicker(source, options.squareSize !== undefined);
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const uri = await runFileOperation('file_unreadable', () => encodeJpeg(asset.uri, options));
  const name = getPhotoName(source === 'library' ? asset.fileName : null);
  return { uri, name, mimeType: PHOTO_MIME_TYPE, sizeBytes: new File(uri).size };
}

export async function pickFile(): Promise<LocalFile | null> {
  const { assets } = await runFileOperation('file_unreadable', () => getDocumentAsync({ copyToCacheDirectory: true }));
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const { uri, name, mimeType } = asset;
  return { uri, name, mimeType: mimeType ?? 'application/octet-stream', sizeBytes: new File(uri).size };
}
