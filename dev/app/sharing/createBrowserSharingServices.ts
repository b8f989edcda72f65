import type { SharingServices } from '@weeklane/app/src/services/sharing/SharingServices';
import { generateInviteCode } from '@weeklane/domain';

/** The preview reads an incoming link from the fragment of its address, such as `#weeklane://join/ABCD2345`. */
function subscribeToIncomingLinks(listener: (url: string) => void): () => void {
  function reportFragment(): void {
    const url = location.hash.slice(1);
    if (url) {
      history.replaceState(null, '', location.pathname + location.search);
      listener(url);
    }
  }

  reportFragment();
  addEventListener('hashchange', reportFragment);
  return () => removeEventListener('hashchange', reportFragment);
}

export function createBrowserSharingServices(): SharingServices {
  return {
    shareText: (text) => Promise.resolve(alert(`A phone opens its share sheet with:\n\n${text}`)),
    copyText: (text) => navigator.clipboard.writeText(text),
    readClipboardText: () => navigator.clipboard.readText(),
    openUrl(url) {
      open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openSystemSettings: () => Promise.resolve(alert('A phone opens its system settings here.')),
    subscribeToIncomingLinks,
    createInviteCode: () => generateInviteCode(crypto),
  };
}
