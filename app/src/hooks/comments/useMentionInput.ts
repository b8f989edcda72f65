import {
  completeMention,
  decodeMentions,
  encodeMentions,
  isUserMentioned,
  listCurrentMembers,
  listMentionSuggestions,
  startMention,
  type Member,
} from '@weeklane/domain';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useData } from '../data/useData';

interface MentionInput {
  hasOtherMembers: boolean;
  suggestions: Member[];
  openSuggestions: () => void;
  pickSuggestion: (member: Member) => void;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

/** Shows `encodedText` with names in a text input, and encodes each change before passing it to `onChange`. */
export function useMentionInput(
  boardId: string,
  encodedText: string,
  onChange: (encodedText: string) => void,
): MentionInput {
  const { userId } = useSession();
  const members = useData((data) => data.members.listBy('boardId', boardId));
  const otherMembers = useData((data) =>
    listCurrentMembers(data, boardId).filter((member) => member.userId !== userId),
  );
  const [reportedCaretIndex, setReportedCaretIndex] = useState<number | null>(null);
  // The input controls its own caret, except between an insertion and its next event.
  const [forcedCaretIndex, setForcedCaretIndex] = useState<number | null>(null);

  const text = decodeMentions(encodedText, members);
  const caretIndex = Math.min(forcedCaretIndex ?? reportedCaretIndex ?? text.length, text.length);

  /** Of members who share a name, the picked one wins, then one who is already mentioned, then a current one. */
  function changeText(nextText: string, pickedMembers: Member[] = []): void {
    const mentionedMembers = members.filter((member) => isUserMentioned(encodedText, member.userId));
    onChange(encodeMentions(nextText, [...pickedMembers, ...mentionedMembers, ...otherMembers, ...members]));
  }

  function openSuggestions(): void {
    const nextInput = startMention({ text, caretIndex });
    changeText(nextInput.text);
    setForcedCaretIndex(nextInput.caretIndex);
  }

  function pickSuggestion(member: Member): void {
    const nextInput = completeMention({ text, caretIndex }, member.displayName);
    changeText(nextInput.text, [member]);
    setForcedCaretIndex(nextInput.caretIndex);
  }

  return {
    hasOtherMembers: otherMembers.length > 0,
    suggestions: listMentionSuggestions({ text, caretIndex }, otherMembers),
    openSuggestions,
    pickSuggestion,
    inputProps: {
      value: text,
      selection: forcedCaretIndex === null ? undefined : { start: caretIndex, end: caretIndex },
      onChangeText(nextText) {
        changeText(nextText);
        setForcedCaretIndex(null);
      },
      onSelectionChange({ nativeEvent }) {
        setReportedCaretIndex(nativeEvent.selection.end);
        setForcedCaretIndex(null);
      },
    },
  };
}
