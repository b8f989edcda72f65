import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, radius } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface SendButtonProps {
  isEditing: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SendButton({ isEditing, isDisabled, onPress }: SendButtonProps): ReactElement {
  return (
    <Touchable label={isEditing ? 'Save comment' : 'Send comment'} disabled={isDisabled} onPress={() => onPress()}>
      <GradientFill style={styles.circle}>
        <Icon name={isEditing ? 'check' : 'arrow-up'} size={22} color="onGradient" />
      </GradientFill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
