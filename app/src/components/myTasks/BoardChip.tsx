import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTargetBoard } from '../../hooks/myTasks/useTargetBoard';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';

/** Expands into one chip for each board. A second sheet would dismiss the keyboard. */
export function BoardChip(): ReactElement {
  const { activeBoards, targetBoard, selectBoard } = useTargetBoard();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectAndCollapse(boardId: string): void {
    selectBoard(boardId);
    setIsExpanded(false);
  }

  if (targetBoard && !isExpanded) {
    return (
      <ChipRow>
        <Chip
          label={targetBoard.name}
          accessibilityLabel={`Board, ${targetBoard.name}`}
          icon="view-column-outline"
          trailingIcon="menu-down"
          onPress={() => setIsExpanded(true)}
        />
      </ChipRow>
    );
  }

  return (
    <View role="radiogroup" aria-label="Board">
      <ChipRow>
        {activeBoards.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            role="radio"
            isSelected={id === targetBoard?.id}
            onPress={() => selectAndCollapse(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
