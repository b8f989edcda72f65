import type { TaskStatus } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useSyncStatus } from '../../../hooks/data/useSyncStatus';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import type { IconName } from '../../../styles/icons';
import type { Theme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { Skeleton } from '../../feedback/Skeleton';
import { Headline } from '../../layout/Headline';
import { Icon } from '../../primitives/Icon';

interface ColumnEmptyStateProps {
  status: TaskStatus;
  hasNoResults: boolean;
  isReadOnly: boolean;
}

const EMPTY_STATES: Record<TaskStatus | 'noResults' | 'readOnly', { icon: IconName; title: string; message: string }> =
  {
    todo: {
      icon: 'clipboard-text-outline',
      title: 'Nothing to do yet',
      message: 'Add the next thing that needs doing.',
    },
    in_progress: {
      icon: 'progress-clock',
      title: 'Nothing in progress',
      message: 'Hold a card and drag it here when work starts.',
    },
    review: {
      icon: 'eye-outline',
      title: 'Nothing to review',
      message: 'Drag a card here when it needs a second look.',
    },
    done: {
      icon: 'check-circle-outline',
      title: 'Nothing finished lately',
      message: 'Drag a card here when it’s done.',
    },
    noResults: {
      icon: 'filter-outline',
      title: 'No matching tasks',
      message: 'Nothing here fits your filters.',
    },
    readOnly: { icon: 'archive-outline', title: 'No tasks', message: 'There’s nothing to show in this column.' },
  };

export function ColumnEmptyState({ status, hasNoResults, isReadOnly }: ColumnEmptyStateProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeFontScale = useIsLargeFontScale();
  const hasCompleteCopy = useSyncStatus((syncStatus) => syncStatus.hasCompleteCopy);
  if (!hasCompleteCopy) {
    return <Skeleton />;
  }

  const unfilteredState = isReadOnly ? EMPTY_STATES.readOnly : EMPTY_STATES[status];
  const { icon, title, message } = hasNoResults ? EMPTY_STATES.noResults : unfilteredState;
  return (
    <View style={!isLargeFontScale && styles.inset}>
      <Headline title={title} message={message}>
        <View style={styles.icon}>
          <Icon name={icon} size={28} color="accent" />
        </View>
      </Headline>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    inset: { paddingHorizontal: spacing.sm, paddingTop: 40 },
    icon: { padding: spacing.lg, borderRadius: radius.full, backgroundColor: colors.surface },
  });
}
