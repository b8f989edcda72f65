import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { IconName } from '../../styles/icons';
import { Chip } from '../controls/Chip';

interface TokenChipProps {
  /** Names the field for screen readers, such as "Due". */
  fieldName: string;
  label: string;
  icon?: IconName;
  onDismiss: () => void;
}

/** Shows a value that was parsed from a title. A press turns it back into plain text. */
export function TokenChip({ fieldName, label, icon, onDismiss }: TokenChipProps): ReactElement {
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <Chip
        label={label}
        accessibilityLabel={`${fieldName} ${label}, keep as text`}
        icon={icon}
        trailingIcon="close"
        isSelected
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
