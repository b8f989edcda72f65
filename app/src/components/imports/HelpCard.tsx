import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export interface HelpGuide {
  appName: string;
  steps: string[];
}

/** Numbered steps to follow in another app. With several guides, the user picks the app. */
export function HelpCard({ title, guides }: { title: string; guides: HelpGuide[] }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [selectedAppName, setSelectedAppName] = useState(guides[0]?.appName ?? '');
  const selectedGuide = guides.find((guide) => guide.appName === selectedAppName);

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name="lightbulb-on-outline" color="accent" />
        <Text variant="cardTitle" role="heading" style={styles.text}>
          {title}
        </Text>
      </View>
      {guides.length > 1 && (
        <SegmentedControl
          label="App"
          options={guides.map(({ appName }) => ({ value: appName, label: appName }))}
          value={selectedAppName}
          onChange={setSelectedAppName}
        />
      )}
      {selectedGuide?.steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="captionStrong" color="accent" isCentered isTabular>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.md, padding: spacing.lg, borderRadius: radius.large },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    stepNumber: { minWidth: 22, padding: 3, borderRadius: radius.full, backgroundColor: colors.accentContainer },
    text: { flex: 1 },
  });
}
