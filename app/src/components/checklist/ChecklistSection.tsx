import { getChecklistProgress, listChecklistItems } from '@weeklane/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useScrollOffset } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import type { ScrollRef } from '../../hooks/checklist/useChecklistDrag';
import { useData } from '../../hooks/data/useData';
import { ProgressBar } from '../feedback/ProgressBar';
import { Section } from '../layout/Section';
import type { TaskSectionProps } from '../taskDetail/TaskSectionProps';
import { ChecklistComposer } from './ChecklistComposer';
import { ChecklistRows } from './ChecklistRows';

interface ChecklistSectionProps extends TaskSectionProps {
  /** The scroll view that holds the section. */
  scrollRef: ScrollRef;
}

export function ChecklistSection({ task, isReadOnly, scrollRef }: ChecklistSectionProps): ReactElement | null {
  const { card } = useTheme();
  const itemIds = useData((data) => listChecklistItems(data, task.id).map((item) => item.id));
  const progress = useData((data) => getChecklistProgress(data, task.id));
  const scrollY = useScrollOffset(scrollRef);
  const [dragCount, setDragCount] = useState(0);
  const remountRows = useCallback(() => setDragCount((count) => count + 1), []);
  const hasItems = itemIds.length > 0;
  if (isReadOnly && !hasItems) {
    return null;
  }

  return (
    <Section label="Checklist" trailingLabel={hasItems ? `${progress.doneCount}/${progress.itemCount}` : undefined}>
      {hasItems && <ProgressBar progress={progress.doneCount / progress.itemCount} />}
      <View style={card}>
        {hasItems && (
          <ChecklistRows
            key={dragCount}
            boardId={task.boardId}
            taskId={task.id}
            itemIds={itemIds}
            isReadOnly={isReadOnly}
            scrollRef={scrollRef}
            scrollY={scrollY}
            onDragEnd={remountRows}
          />
        )}
        {!isReadOnly && <ChecklistComposer task={task} hasDivider={hasItems} scrollRef={scrollRef} />}
      </View>
    </Section>
  );
}
