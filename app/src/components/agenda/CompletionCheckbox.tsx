import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import { useToggleCompletion } from '../../hooks/calendar/useToggleCompletion';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { createAgendaRowStyles } from './agendaRowStyles';

const SPRING_START_SCALE = 0.6;
const SPRING_CONFIG = { duration: 250, dampingRatio: 0.45 };

/** Animates on a press instead of on a change of `task`, which also happens when the list recycles the row. */
export function CompletionCheckbox({ task }: { task: Task }): ReactElement {
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const toggleCompletion = useToggleCompletion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isDone = task.status === 'done';

  function toggleCheckbox(): void {
    scale.set(withSequence(withTiming(SPRING_START_SCALE, { duration: 0 }), withSpring(1, SPRING_CONFIG)));
    toggleCompletion(task);
  }

  return (
    <Touchable
      label={`Complete ${task.title}`}
      role="checkbox"
      aria-checked={isDone}
      onPress={toggleCheckbox}
      style={rowStyles.leading}
    >
      <Animated.View style={scaleStyle}>
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isDone ? 'accent' : 'onSurfaceVariant'}
        />
      </Animated.View>
    </Touchable>
  );
}
