import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { AvatarSheet } from './AvatarSheet';

export function AvatarButton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const user = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = user.avatarUrl === null ? 'Add profile photo' : 'Change profile photo';

  return (
    <>
      <Touchable label={label} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Avatar person={user} size={80} />
        <View style={styles.badge}>
          <Icon name="camera" size={15} color="onFill" />
        </View>
      </Touchable>
      {isSheetOpen && <AvatarSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: { alignSelf: 'center' },
    badge: {
      position: 'absolute',
      right: -spacing.xs,
      bottom: -2,
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  });
}
