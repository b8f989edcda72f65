import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';

/** Floats in the bottom right corner, like FloatingAddButton, so the list under it needs the same clearance. */
export function PlanWeekButton(): ReactElement {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <View style={styles.container}>
      <Button
        label={isLargeFontScale ? 'Plan' : 'Plan my week'}
        accessibilityLabel="Plan my week"
        icon="calendar-clock"
        onPress={() => navigation.navigate('PlanWeek')}
        style={styles.button}
      />
    </View>
  );
}

function createStyles({ raisedShadow }: Theme) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      right: spacing.gutter,
      bottom: spacing.gutter,
      borderRadius: radius.full,
      boxShadow: raisedShadow,
    },
    button: { borderRadius: radius.full },
  });
}
