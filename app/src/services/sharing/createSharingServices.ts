import { generateInviteCode } from '@weeklane/domain';
import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { SharingServices } from './SharingServices';

function subscribeToIncomingLinks(listener: (url: string) => void): () => void {
  /** The native module caches the URL for the process's lifetime, and would report it again to the next subscriber. */
  function consumeUrl(url: string | null): void {
    if (url) {
      Linking.clearInitialURL();
      listener(url);
    }
  }
  consumeUrl(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => consumeUrl(url));
  return () => subscription.remove();
}

export function createSharingServices(): SharingServices {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    readClipboardText: () => Clipboard.getStringAsync(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    subscribeToIncomingLinks,
    createInviteCode: () => generateInviteCode(Crypto),
  };
}
