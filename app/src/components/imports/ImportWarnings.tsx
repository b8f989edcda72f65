import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Section } from '../layout/Section';
import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Text } from '../primitives/Text';
import { RowGroup } from '../rows/RowGroup';

const PAGE_SIZE = 20;

export function ImportWarnings({ warnings }: { warnings: string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (warnings.length === 0) {
    return <Banner tone="accent" icon="check-all" title="Nothing was left out" />;
  }
  return (
    <Section label="Left out or changed" trailingLabel={String(warnings.length)}>
      <RowGroup>
        {warnings.slice(0, visibleCount).map((warning, index) => (
          <View key={index} style={styles.row}>
            <FirstLineIcon textVariant="body" name="information-outline" color="warning" />
            <Text style={styles.text}>{warning}</Text>
          </View>
        ))}
      </RowGroup>
      {warnings.length > visibleCount && (
        <Button label="Show more" variant="link" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
