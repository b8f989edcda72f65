import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';

function LegendEntry({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <View style={styles.entry}>
      <Icon name="circle" size={10} color={color} />
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

export function ChartLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        <LegendEntry label="Events" color="onSurfaceVariant" />
        <LegendEntry label="Task time" color="accent" />
        <LegendEntry label="Free" color="outline" />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        Tap a day to leave it out
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
  entries: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
