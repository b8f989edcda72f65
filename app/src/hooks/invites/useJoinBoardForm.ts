import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  isValidInviteCode,
  normalizeInviteCode,
  parseInviteLink,
} from '@weeklane/domain';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { acceptInvite } from '../../services/api/inviteApi';
import { useRequest } from '../feedback/useRequest';

interface JoinBoardForm {
  text: string;
  /** The length of the code in `text`, without separators. */
  codeLength: number;
  errorMessage: string | null;
  isInviteInvalid: boolean;
  isBusy: boolean;
  changeText: (text: string) => void;
  pasteCode: () => void;
  submitCode: () => void;
}

/** The general messages for these codes address the owner, who can act on them. */
const INVITEE_ERROR_MESSAGES: Record<string, string> = {
  member_limit: 'This board is full. Ask its owner to make room, then try the same code again.',
  board_archived: 'This board is archived. Ask its owner to unarchive it, then try the same code again.',
};

export function useJoinBoardForm(initialCode: string | undefined, onJoin: (boardId: string) => void): JoinBoardForm {
  const { readClipboardText } = useServices();
  const { api, engine } = useSession();
  const request = useRequest();
  const [text, setText] = useState(initialCode ? formatInviteCode(initialCode) : '');
  const [inputError, setInputError] = useState<string | null>(null);
  const code = normalizeInviteCode(text);

  function changeText(nextText: string): void {
    const linkCode = parseInviteLink(nextText);
    setText(linkCode ? formatInviteCode(linkCode) : nextText);
    setInputError(null);
    request.clearError();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = normalizeInviteCode(await readClipboardText());
    if (isValidInviteCode(pastedCode)) {
      changeText(formatInviteCode(pastedCode));
    } else {
      setInputError('Copy the invite’s code or link first.');
    }
  }

  function submitCode(): void {
    if (!isValidInviteCode(code)) {
      setInputError(`Check the code. It has ${INVITE_CODE_LENGTH} letters and numbers.`);
      return;
    }
    setInputError(null);
    request.startRequest(async () => {
      const boardId = await acceptInvite(api, code);
      await engine.sync();
      onJoin(boardId);
    });
  }

  return {
    text,
    codeLength: code.length,
    errorMessage: inputError ?? INVITEE_ERROR_MESSAGES[request.errorCode ?? ''] ?? request.errorMessage,
    isInviteInvalid: request.errorCode === 'invite_invalid',
    isBusy: request.isBusy,
    changeText,
    pasteCode: () => void pasteCode(),
    submitCode,
  };
}
