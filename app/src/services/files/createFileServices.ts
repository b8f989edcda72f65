import { pickFile, pickPhoto } from './filePickers';
import type { FileServices } from './FileServices';
import { downloadFile, uploadFile } from './fileTransfers';
import { openFile, shareFile } from './fileViewers';
import { deleteStoredFile, deleteUserFiles, getStoredFileUri, storeFile } from './userFiles';

export function createFileServices(): FileServices {
  return {
    files: {
      pickPhoto,
      pickFile,
      uploadFile,
      downloadFile,
      openFile,
      shareFile,
      storeFile,
      getStoredFileUri,
      deleteStoredFile,
      deleteUserFiles,
    },
  };
}
