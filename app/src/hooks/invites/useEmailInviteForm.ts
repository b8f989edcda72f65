import { parseEmailList } from '@weeklane/domain';
import { useState } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { formatCount } from '../../services/formatting/formatCount';
import { useDraft } from '../data/useDraft';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useInviteRequest } from './useInviteRequest';
import type { OpenInvites } from './useOpenInvites';

interface EmailInviteForm {
  text: string;
  emailCount: number;
  errorMessage: string | null;
  isBusy: boolean;
  changeText: (text: string) => void;
  sendInvites: () => void;
}

export function useEmailInviteForm(boardId: string, createInvite: OpenInvites['createInvite']): EmailInviteForm {
  const showToast = useShowToast();
  const { requestPermission } = useNotificationPermission();
  const request = useInviteRequest();
  const [text, setText] = useDraft(`inviteEmails:${boardId}`);
  const [inputError, setInputError] = useState<string | null>(null);
  const { emails, invalidEntries } = parseEmailList(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setInputError(null);
    request.clearError();
  }

  /** Each sent address leaves the field, so a retry after a failure sends only the remaining ones. */
  async function createInvites(): Promise<void> {
    for (const [index, email] of emails.entries()) {
      await createInvite(email);
      setText(emails.slice(index + 1).join(', '));
    }
    showToast({ message: `${formatCount(emails.length, 'invite')} sent` });
    requestPermission();
  }

  function sendInvites(): void {
    if (invalidEntries.length > 0) {
      setInputError(`“${invalidEntries[0]}” isn’t an e-mail address.`);
    } else if (emails.length === 0) {
      setInputError('Enter an e-mail address.');
    } else {
      request.startRequest(createInvites);
    }
  }

  return {
    text,
    emailCount: emails.length,
    errorMessage: inputError ?? request.errorMessage,
    isBusy: request.isBusy,
    changeText,
    sendInvites,
  };
}
