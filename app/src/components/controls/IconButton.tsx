import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../styles/icons';
import type { ColorName } from '../../styles/theme';
import { MIN_TOUCH_TARGET } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** A badge drawn over the icon. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  iconSize = 24,
  isDisabled,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={iconSize} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
