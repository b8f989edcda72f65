import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../context/ThemeContext';
import type { Theme } from '../../../styles/theme';
import { radius } from '../../../styles/tokens';
import { createCardStyles } from './cardStyles';

export function DropPlaceholder({ height }: { height: number | undefined }): ReactElement {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <View testID="drop-placeholder" style={[cardStyles.cell, { height }]}>
      <View style={styles.outline} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    outline: {
      flex: 1,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      borderRadius: radius.medium,
      backgroundColor: colors.accentContainer,
    },
  });
}
