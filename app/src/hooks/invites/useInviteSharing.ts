import { formatInviteCode, toLocalDate, type InviteLink } from '@weeklane/domain';
import { useServices } from '../../context/ServicesContext';
import { useAccountTime } from '../../context/TimeContext';
import { useShowToast } from '../../context/ToastContext';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

interface InviteSharing {
  codeText: string;
  expiryText: string;
  shareInvite: () => void;
  copyCode: () => void;
  copyLink: () => void;
}

export function useInviteSharing({ invite, url }: InviteLink, boardName: string): InviteSharing {
  const { shareText, copyText } = useServices();
  const { formatter, timeZone } = useAccountTime();
  const { requestPermission } = useNotificationPermission();
  const showToast = useShowToast();
  const codeText = formatInviteCode(invite.code);
  const expiryText = formatter.formatShortDate(toLocalDate(invite.expiresAt, timeZone));

  async function shareInvite(): Promise<void> {
    await shareText(
      `Join “${boardName}” on Weeklane: ${url}\n\nOr enter the code ${codeText} in the app. It works for one person, until ${expiryText}.`,
    );
    requestPermission();
  }

  async function copyInvite(text: string, confirmation: string): Promise<void> {
    await copyText(text);
    showToast({ message: confirmation });
    requestPermission();
  }

  return {
    codeText,
    expiryText,
    shareInvite: () => void shareInvite(),
    copyCode: () => void copyInvite(invite.code, 'Code copied'),
    copyLink: () => void copyInvite(url, 'Link copied'),
  };
}
