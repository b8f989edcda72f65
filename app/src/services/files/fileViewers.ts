import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { runFileOperation } from './FileError';
import type { LocalFile } from './FileServices';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
  return runFileOperation('file_unopenable', () => shareAsync(uri, { mimeType, dialogTitle: name }));
}

/** iOS offers its viewers in the share sheet. Android rejects the intent when no installed app handles the type. */
export async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS === 'ios') {
    return shareFile(file);
  }
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(file.uri).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}
