import { MAX_COMMENT_LENGTH, type Member, type Task } from '@weeklane/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useThemedStyles } from '../../context/ThemeContext';
import { useCommentComposer } from '../../hooks/comments/useCommentComposer';
import { useMentionInput } from '../../hooks/comments/useMentionInput';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { useInputColorProps } from '../../hooks/layout/useInputColorProps';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { LengthCounter } from '../forms/LengthCounter';
import { CommentEditBar } from './CommentEditBar';
import { MentionSuggestions } from './MentionSuggestions';
import { SendButton } from './SendButton';

interface CommentComposerProps {
  task: Task;
  /** Called when the keyboard has opened for a new comment. */
  onKeyboardOpen: () => void;
  onCreate: (commentId: string) => void;
}

const INPUT_PADDING = (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2;
const MAX_VISIBLE_LINE_COUNT = 4;

/** Docked under the screen's content. It rises with the keyboard only while its own input has the focus. */
export function CommentComposer({ task, onKeyboardOpen, onCreate }: CommentComposerProps): ReactElement {
  const colorProps = useInputColorProps();
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  const isLargeFontScale = useIsLargeFontScale();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const composer = useCommentComposer(task, onCreate);
  const mentionInput = useMentionInput(task.boardId, composer.text, composer.changeText);
  const { editedCommentId } = composer;
  const isEditing = editedCommentId !== undefined;

  useEffect(() => {
    if (editedCommentId !== undefined) {
      inputRef.current?.focus();
    }
  }, [editedCommentId]);

  const onKeyboardShow = useEffectEvent(() => {
    if (isFocused && !isEditing) {
      onKeyboardOpen();
    }
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => onKeyboardShow());
    return () => subscription.remove();
  }, []);

  function handleSuggestionPick(member: Member): void {
    inputRef.current?.focus();
    mentionInput.pickSuggestion(member);
  }

  function handleMentionPress(): void {
    inputRef.current?.focus();
    mentionInput.openSuggestions();
  }

  return (
    <KeyboardStickyView
      enabled={isFocused}
      offset={{ opened: bottomInset }}
      style={[styles.composer, { paddingBottom: bottomInset }]}
    >
      {isEditing && <CommentEditBar hasUnsavedEdit={composer.hasUnsavedEdit} onCancel={composer.cancelEdit} />}
      {mentionInput.suggestions.length > 0 && (
        <MentionSuggestions members={mentionInput.suggestions} onPick={handleSuggestionPick} />
      )}
      <View style={styles.form}>
        <View style={styles.inputRow}>
          <View style={styles.inputBox}>
            <TextInput
              {...mentionInput.inputProps}
              ref={inputRef}
              aria-label="Comment"
              placeholder={isLargeFontScale ? 'Comment' : 'Write a comment'}
              multiline
              autoComplete="off"
              {...colorProps}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.input}
            />
            {mentionInput.hasOtherMembers && (
              <IconButton
                icon="at"
                iconSize={20}
                color="onSurfaceVariant"
                label="Add a mention"
                onPress={handleMentionPress}
              />
            )}
          </View>
          <SendButton isEditing={isEditing} isDisabled={!composer.canSubmit} onPress={composer.submitText} />
        </View>
        <LengthCounter text={composer.text} lengthLimit={MAX_COMMENT_LENGTH} />
      </View>
    </KeyboardStickyView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    composer: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.surface },
    form: { gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: spacing.gutter, paddingRight: spacing.md },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    inputBox: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      borderRadius: MIN_TOUCH_TARGET / 2,
      backgroundColor: colors.surfaceVariant,
    },
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_PADDING,
      paddingTop: INPUT_PADDING,
      paddingBottom: INPUT_PADDING,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      color: colors.onSurface,
      textAlignVertical: 'top',
    },
  });
}
