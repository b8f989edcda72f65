import { MAX_CHECKLIST_TEXT_LENGTH, type Task } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChecklistComposer } from '../../hooks/checklist/useChecklistComposer';
import type { ScrollRef } from '../../hooks/checklist/useChecklistDrag';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { InlineTextInput } from '../taskDetail/InlineTextInput';
import { useChecklistRowStyles } from './useChecklistRowStyles';

interface ChecklistComposerProps {
  task: Task;
  hasDivider: boolean;
  scrollRef: ScrollRef;
}

export function ChecklistComposer({ task, hasDivider, scrollRef }: ChecklistComposerProps): ReactElement {
  const styles = useChecklistRowStyles();
  const { text, errorMessage, changeText, submitText } = useChecklistComposer(task);
  const [isOpen, setIsOpen] = useState(false);

  /** Return adds the item and keeps the field open for the next one. In an empty field it ends the input. */
  function handleSubmit(): void {
    setIsOpen(text.trim() !== '');
    submitText();
  }

  function handleBlur(): void {
    setIsOpen(false);
    submitText();
  }

  /** Each added item moves the field down by one row. */
  function handleLayout(): void {
    if (isOpen) {
      scrollRef.current?.assureFocusedInputVisible();
    }
  }

  const leading = (
    <>
      {hasDivider && <View style={styles.divider} />}
      <View style={styles.iconBox}>
        <Icon name="plus" size={22} color="accent" />
      </View>
    </>
  );

  if (!isOpen && text === '') {
    return (
      <Touchable label="Add item" onPress={() => setIsOpen(true)} style={styles.row}>
        {leading}
        <Text variant="bodyStrong" color="accent" style={[styles.content, styles.text]}>
          Add item
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={[styles.row, styles.composerRow]} onLayout={handleLayout}>
      {leading}
      <View style={styles.content}>
        <InlineTextInput
          label="New checklist item"
          placeholder="New item"
          value={text}
          lengthLimit={MAX_CHECKLIST_TEXT_LENGTH}
          errorMessage={errorMessage}
          autoFocus={isOpen}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={handleSubmit}
          onFocus={() => setIsOpen(true)}
          onBlur={handleBlur}
        />
      </View>
    </View>
  );
}
