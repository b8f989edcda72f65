import { MAX_DISPLAY_NAME_LENGTH, truncateText } from '@weeklane/domain';

/** "Mira K." gives "MK". */
export function getInitials(name: string, maxLength: number): string {
  const words = name.trim().split(/\s+/).slice(0, maxLength);
  return words.map((word) => truncateText(word, 1).toUpperCase()).join('');
}

/** Takes "Mira" from the device name "Mira’s iPhone", and otherwise "Mira Kim" from mira.kim@example.com. */
export function suggestDisplayName(deviceName: string | null, email: string): string {
  const ownerName = deviceName?.match(/^(.+)['’]s /)?.[1];
  const emailWords = email.replace(/[+@].*/, '').match(/[a-z]+/g) ?? [];
  const emailName = emailWords.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return truncateText(ownerName ?? emailName, MAX_DISPLAY_NAME_LENGTH);
}
