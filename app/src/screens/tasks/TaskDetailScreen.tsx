import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { ActivitySection } from '../../components/activity/ActivitySection';
import { AttachmentSection } from '../../components/attachments/AttachmentSection';
import { ChecklistSection } from '../../components/checklist/ChecklistSection';
import { CommentComposer } from '../../components/comments/CommentComposer';
import { Banner } from '../../components/feedback/Banner';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { TaskDescription } from '../../components/taskDetail/TaskDescription';
import { TaskFields } from '../../components/taskDetail/TaskFields';
import { TaskMenuButton } from '../../components/taskDetail/TaskMenuButton';
import { TaskTitle } from '../../components/taskDetail/TaskTitle';
import { useCommentScroll } from '../../hooks/comments/useCommentScroll';
import { useData } from '../../hooks/data/useData';
import { useMarkTaskNotificationsRead } from '../../hooks/notifications/useMarkTaskNotificationsRead';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

export function TaskDetailScreen({ navigation, route }: StackScreenProps<'TaskDetail'>): ReactElement {
  const board = useData((data) => data.boards.get(route.params.boardId));
  const task = useData((data) => data.tasks.get(route.params.taskId));
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { contentRef, scrollToAnchor, scrollToEnd } = useCommentScroll(scrollRef);
  useMarkTaskNotificationsRead(route.params.taskId);
  if (!board || !task) {
    return <MissingContentScreen kind={board ? 'Task' : 'Board'} />;
  }

  const sectionProps = { task, isReadOnly: board.archived };
  return (
    <Screen header={<StackHeader title="Task" subtitle={board.name} action={<TaskMenuButton {...sectionProps} />} />}>
      <ScrollContent scrollRef={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {board.archived && (
            <Banner
              tone="warning"
              icon="archive-outline"
              title="This board is archived"
              message="Its tasks can be read, but not changed."
            />
          )}
          <View style={styles.summary}>
            <TaskTitle {...sectionProps} />
            <TaskDescription {...sectionProps} />
            <TaskFields {...sectionProps} />
          </View>
          <ChecklistSection {...sectionProps} scrollRef={scrollRef} />
          <AttachmentSection {...sectionProps} />
          <ActivitySection {...sectionProps} targetCommentId={route.params.commentId} onTargetLayout={scrollToAnchor} />
        </View>
      </ScrollContent>
      {!board.archived && (
        <CommentComposer
          task={task}
          onKeyboardOpen={scrollToEnd}
          onCreate={(commentId) => navigation.setParams({ commentId })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  /** Cancels the padding of the title's input. */
  summary: { marginTop: -spacing.sm },
});
