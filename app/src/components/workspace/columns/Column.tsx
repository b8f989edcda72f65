import type { TaskStatus } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS, STATUS_LABELS } from '../../../config/taskLabels';
import { useThemedStyles } from '../../../context/ThemeContext';
import type { Theme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { IconButton } from '../../controls/IconButton';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';

interface ColumnProps {
  status: TaskStatus;
  taskCount: number;
  width: number;
  /** Each handler that is set shows its button in the header. */
  onAddTask?: () => void;
  onCloseComposer?: () => void;
  onHeaderHeightChange: (height: number) => void;
  children: ReactNode;
}

export function Column(props: ColumnProps): ReactElement {
  const { status, taskCount, width, onAddTask, onCloseComposer, onHeaderHeightChange, children } = props;
  const styles = useThemedStyles(createStyles);
  const label = STATUS_LABELS[status];

  return (
    <View role="group" aria-label={`${label} column`} style={[styles.column, { width }]}>
      <View style={styles.header} onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}>
        <Icon name="circle" size={11} color={STATUS_COLORS[status]} />
        <Text variant="cardTitle" role="heading" numberOfLines={1} style={styles.title}>
          {label}
        </Text>
        <Text color="onSurfaceVariant" isTabular style={styles.count}>
          {taskCount}
        </Text>
        {onAddTask && <IconButton icon="plus" label={`New task in ${label}`} onPress={onAddTask} />}
        {onCloseComposer && (
          <IconButton icon="close" color="onSurfaceVariant" label="Stop adding tasks" onPress={onCloseComposer} />
        )}
      </View>
      {children}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    column: { borderRadius: radius.large, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 50,
      paddingLeft: 14,
      paddingRight: spacing.xs,
    },
    title: { flexShrink: 1, marginVertical: spacing.sm },
    count: { flexGrow: 1 },
  });
}
