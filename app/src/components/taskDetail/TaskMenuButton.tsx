import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';
import type { TaskSectionProps } from './TaskSectionProps';

export function TaskMenuButton({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const navigation = useNavigation();
  const { deleteTask } = useTaskActions(task);
  const [isOpen, setIsOpen] = useState(false);

  function openBoard(): void {
    setIsOpen(false);
    navigation.navigate('Workspace', { boardId: task.boardId }, { pop: true });
  }

  function leaveAndDeleteTask(): void {
    navigation.goBack();
    deleteTask();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Task options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Task options" onClose={() => setIsOpen(false)}>
          <View>
            <ListRow label="Go to board" icon="view-column-outline" onPress={openBoard} />
            {!isReadOnly && (
              <ListRow label="Delete task" icon="trash-can-outline" isDestructive onPress={leaveAndDeleteTask} />
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
