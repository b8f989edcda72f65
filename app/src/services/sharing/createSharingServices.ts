import { generateInviteCode } from '@weeklane/domain';
import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { SharingServices } from './SharingServices';

function subscribeToIncomingLinks(listener: (url: string) => void): () => void {
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) {
    listener(launchUrl);
  }
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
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
