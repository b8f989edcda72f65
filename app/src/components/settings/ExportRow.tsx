import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDataExport } from '../../hooks/settings/useDataExport';
import { ListRow } from '../rows/ListRow';

export function ExportRow(): ReactElement {
  const { colors } = useTheme();
  const { isExporting, exportData } = useDataExport();
  return (
    <ListRow
      icon="tray-arrow-down"
      label="Export my data"
      detail={isExporting ? 'Preparing your export…' : 'A zip of your events, boards and files'}
      trailing={isExporting ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
      hasChevron={!isExporting}
      onPress={exportData}
    />
  );
}
