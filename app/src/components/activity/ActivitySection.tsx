import { listTaskHistory } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useData } from '../../hooks/data/useData';
import { CommentRow } from '../comments/CommentRow';
import { Button } from '../controls/Button';
import { Section } from '../layout/Section';
import { AnimatedRow } from '../rows/AnimatedRow';
import type { TaskSectionProps } from '../taskDetail/TaskSectionProps';
import { ActivityRow } from './ActivityRow';
import { ScrollAnchor } from './ScrollAnchor';

interface ActivitySectionProps extends TaskSectionProps {
  /** This comment is never collapsed, and `onTargetLayout` is called once it has been laid out. */
  targetCommentId: string | undefined;
  onTargetLayout: (anchor: View) => void;
}

const INITIAL_ENTRY_COUNT = 10;
const PAGE_ENTRY_COUNT = 50;

/** The task's activities and comments, oldest first. */
export function ActivitySection(props: ActivitySectionProps): ReactElement | null {
  const { task, isReadOnly, targetCommentId, onTargetLayout } = props;
  const entries = useData((data) => listTaskHistory(data, task.id));
  const members = useData((data) => data.members.listBy('boardId', task.boardId));
  const targetIndex = entries.findIndex((entry) => entry.row.id === targetCommentId);
  const olderEntryCount = Math.max(entries.length - INITIAL_ENTRY_COUNT, 0);
  const maxHiddenCount = targetIndex === -1 ? olderEntryCount : Math.min(olderEntryCount, targetIndex);
  // Held in state, so that a new entry does not collapse one that the user is reading.
  const [requestedHiddenCount, setRequestedHiddenCount] = useState(maxHiddenCount);
  if (entries.length === 0) {
    return null;
  }

  const hiddenCount = Math.min(requestedHiddenCount, maxHiddenCount);
  return (
    <Section label="Activity">
      {hiddenCount > 0 && (
        <Button
          label={`Show earlier activity (${hiddenCount})`}
          variant="link"
          style={styles.expandButton}
          onPress={() => setRequestedHiddenCount(Math.max(hiddenCount - PAGE_ENTRY_COUNT, 0))}
        />
      )}
      <LayoutAnimationConfig skipEntering skipExiting>
        <View>
          {entries.slice(hiddenCount).map((entry) => {
            const rowProps = { members, isLast: entry === entries.at(-1) };
            return (
              <AnimatedRow key={entry.row.id}>
                {entry.row.id === targetCommentId && <ScrollAnchor onLayout={onTargetLayout} />}
                {entry.collection === 'comments' ? (
                  <CommentRow {...rowProps} comment={entry.row} isReadOnly={isReadOnly} />
                ) : (
                  <ActivityRow {...rowProps} activity={entry.row} />
                )}
              </AnimatedRow>
            );
          })}
        </View>
      </LayoutAnimationConfig>
    </Section>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start' },
});
