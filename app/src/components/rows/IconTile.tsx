import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import type { ColorName, Theme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';

export function IconTile({ icon, color = 'accent' }: { icon: IconName; color?: ColorName }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.small,
      backgroundColor: colors.surfaceVariant,
    },
  });
}
