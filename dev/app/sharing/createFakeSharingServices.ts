import type { SharingServices } from '@weeklane/app/src/services/sharing/SharingServices';
import { generateInviteCode } from '@weeklane/domain';

interface SharingRecord {
  sharedTexts: string[];
  openedUrls: string[];
  systemSettingsOpenCount: number;
  /** A test may set it. */
  clipboardText: string;
}

export interface FakeSharingServices extends SharingServices {
  sharingRecord: SharingRecord;
  /** Delivers `url` to the running app. */
  emitIncomingLink: (url: string) => void;
}

export function createFakeSharingServices(): FakeSharingServices {
  const record: SharingRecord = { sharedTexts: [], openedUrls: [], systemSettingsOpenCount: 0, clipboardText: '' };
  const linkListeners = new Set<(url: string) => void>();

  return {
    sharingRecord: record,
    emitIncomingLink: (url) => linkListeners.forEach((listener) => listener(url)),
    shareText(text) {
      record.sharedTexts.push(text);
      return Promise.resolve();
    },
    copyText(text) {
      record.clipboardText = text;
      return Promise.resolve();
    },
    readClipboardText: () => Promise.resolve(record.clipboardText),
    openUrl(url) {
      record.openedUrls.push(url);
      return Promise.resolve();
    },
    openSystemSettings() {
      record.systemSettingsOpenCount += 1;
      return Promise.resolve();
    },
    subscribeToIncomingLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    createInviteCode: () => generateInviteCode(crypto),
  };
}
