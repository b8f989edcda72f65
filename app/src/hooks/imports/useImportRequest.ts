import { useNavigation } from '@react-navigation/native';
import { assertImportSize, IMPORT_FILE_ERROR_CODE, isPlanLimitCode, type DomainError } from '@weeklane/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import type { FileUploader } from '../../services/api/importApi';
import type { LocalFile } from '../../services/files/FileServices';
import { getRequestTarget } from '../../services/files/getRequestTarget';
import { useRequest } from '../feedback/useRequest';
import { useShowError } from '../feedback/useShowError';

export interface ImportUpload {
  file: LocalFile;
  /** From 0 to 1. It stays at 1 while the server processes the file and the device syncs. */
  progress: number;
}

export interface ImportStatus {
  isBusy: boolean;
  upload: ImportUpload | null;
  errorMessage: string | null;
}

interface ImportRequest {
  status: ImportStatus;
  startRequest: (sendRequest: () => Promise<void>) => void;
  clearError: () => void;
  /** Resolves to null when the user cancels. Rejects a file above MAX_IMPORT_BYTES before any upload. */
  pickFile: () => Promise<LocalFile | null>;
  createUploader: (file: LocalFile) => FileUploader;
  /** Announces `message` to screen readers, or shows it in a toast if the user has left the screen. */
  announceOutcome: (message: string) => void;
}

export function useImportRequest(): ImportRequest {
  const navigation = useNavigation();
  const { files } = useServices();
  const session = useSession();
  const showError = useShowError();
  const showToast = useShowToast();
  const [upload, setUpload] = useState<ImportUpload | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function announceOutcome(message: string): void {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast({ message });
    }
  }

  function handleError(error: DomainError): void {
    if (isPlanLimitCode(error.code)) {
      showError(error);
      return;
    }
    const message = error.code === IMPORT_FILE_ERROR_CODE ? error.message : getErrorMessage(error.code);
    setErrorMessage(message);
    announceOutcome(`The import didn’t finish. ${message}`);
  }

  const request = useRequest(handleError);

  function startRequest(sendRequest: () => Promise<void>): void {
    setErrorMessage(null);
    request.startRequest(() => sendRequest().finally(() => setUpload(null)));
  }

  async function pickFile(): Promise<LocalFile | null> {
    const file = await files.pickFile();
    assertImportSize(file?.sizeBytes ?? 0);
    return file;
  }

  function createUploader(file: LocalFile): FileUploader {
    // A native progress event can arrive after the response, and must not bring the finished upload back.
    function onProgress(progress: number): void {
      setUpload((currentUpload) => currentUpload && { file, progress });
    }

    return (path, responseSchema) => {
      setUpload({ file, progress: 0 });
      return files.uploadFile({ ...getRequestTarget(session, path), file, responseSchema, onProgress });
    };
  }

  const status = { isBusy: request.isBusy, upload, errorMessage };
  return { status, startRequest, clearError: () => setErrorMessage(null), pickFile, createUploader, announceOutcome };
}
