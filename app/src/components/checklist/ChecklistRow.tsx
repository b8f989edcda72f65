import { MAX_CHECKLIST_TEXT_LENGTH, type ChecklistItem } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { ChecklistActions } from '../../hooks/checklist/useChecklistActions';
import { useAutosavedText } from '../../hooks/tasks/useAutosavedText';
import { joinLines } from '../../services/formatting/textLines';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { InlineTextInput } from '../taskDetail/InlineTextInput';
import { CheckboxIcon } from './CheckboxIcon';
import { useChecklistRowStyles } from './useChecklistRowStyles';

export interface ChecklistRowProps {
  item: ChecklistItem;
  index: number;
  itemCount: number;
  actions: ChecklistActions;
  dragGesture: PanGesture;
  isReadOnly: boolean;
}

export function ChecklistRow(props: ChecklistRowProps): ReactElement {
  const { item, index, itemCount, actions, isReadOnly, dragGesture } = props;
  const styles = useChecklistRowStyles();
  const reference = { boardId: item.boardId, taskId: item.taskId, itemId: item.id };
  const { isEditing, startEditing, cancelEditing, inputProps } = useAutosavedText({
    draftKey: `checklistItem:${item.id}`,
    savedText: item.text,
    lengthLimit: MAX_CHECKLIST_TEXT_LENGTH,
    buildMutation: (text) => ({ type: 'updateChecklistItem', args: { ...reference, text: joinLines(text) } }),
    onClear: () => actions.deleteItem(item),
  });

  function deleteItem(): void {
    cancelEditing();
    actions.deleteItem(item);
  }

  const rowActions = [
    { name: 'moveUp', label: 'Move up', isAvailable: index > 0, run: () => actions.moveItem(item.id, index - 1) },
    {
      name: 'moveDown',
      label: 'Move down',
      isAvailable: index < itemCount - 1,
      run: () => actions.moveItem(item.id, index + 1),
    },
    { name: 'delete', label: 'Delete', isAvailable: true, run: deleteItem },
  ].filter((action) => action.isAvailable && !isReadOnly);
  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: rowActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event) => rowActions.find(({ name }) => name === event.nativeEvent.actionName)?.run(),
  };
  const itemText = (
    <Text color={item.done ? 'onSurfaceVariant' : 'onSurface'} style={[styles.text, item.done && styles.doneText]}>
      {item.text}
    </Text>
  );

  return (
    <View style={styles.row}>
      {index > 0 && <View style={styles.divider} />}
      <Touchable
        {...accessibilityProps}
        label={item.text}
        role="checkbox"
        aria-checked={item.done}
        disabled={isReadOnly}
        onPress={() => actions.toggleItem(item)}
        style={styles.iconBox}
      >
        <CheckboxIcon isChecked={item.done} />
      </Touchable>
      <View style={styles.content}>
        {isEditing && (
          <InlineTextInput {...inputProps} label="Checklist item" returnKeyType="done" submitBehavior="blurAndSubmit" />
        )}
        {!isEditing && isReadOnly && itemText}
        {!isEditing && !isReadOnly && (
          <Touchable label={`Edit ${item.text}`} onPress={startEditing}>
            {itemText}
          </Touchable>
        )}
      </View>
      {isEditing && !isReadOnly && (
        <View style={styles.iconBox}>
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${item.text}`}
            color="danger"
            iconSize={20}
            onPress={deleteItem}
          />
        </View>
      )}
      {!isReadOnly && (
        <GestureDetector gesture={dragGesture}>
          <View
            {...accessibilityProps}
            accessible
            role="button"
            aria-label={`Reorder ${item.text}`}
            style={styles.iconBox}
          >
            <Icon name="drag-horizontal-variant" />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
