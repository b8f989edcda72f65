import { memo, type ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { IconSet, type IconName } from '../../styles/icons';
import type { ColorName } from '../../styles/theme';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
});
