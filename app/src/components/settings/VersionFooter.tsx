import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from '../primitives/Text';

export function VersionFooter(): ReactElement {
  return (
    <Text variant="detail" color="onSurfaceVariant" isCentered selectable>
      Weeklane {Constants.expoConfig?.version}
    </Text>
  );
}
