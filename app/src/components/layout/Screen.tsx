import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { SyncBanner } from '../sync/SyncBanner';

interface ScreenProps {
  /** A TabHeader or a StackHeader. */
  header: ReactElement;
  children: ReactNode;
}

/** The frame of every signed-in screen. It clears the top and side safe areas; the content clears the bottom one. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <SyncBanner />
        {header}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    top: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.outline },
    content: { flex: 1 },
  });
}
