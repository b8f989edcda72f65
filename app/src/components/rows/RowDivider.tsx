import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function RowDivider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.surfaceVariant }} />;
}
