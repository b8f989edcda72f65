import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { RowLayout, type RowContentProps } from './RowLayout';

interface OptionRowProps extends RowContentProps {
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isSelected, onPress, ...content }: OptionRowProps): ReactElement {
  return (
    <Touchable
      label={content.label}
      accessibilityHint={content.detail}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowLayout {...content}>
        {role === 'radio' && isSelected && <Icon name="check" size={22} color="accent" />}
        {role === 'checkbox' && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'accent' : 'onSurfaceVariant'}
          />
        )}
      </RowLayout>
    </Touchable>
  );
}
