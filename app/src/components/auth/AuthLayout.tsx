import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { AppLogo } from '../primitives/AppLogo';
import { Text } from '../primitives/Text';

interface AuthLayoutProps {
  title: string;
  subtitle: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps the submit button under the focused field above the keyboard too. */
const SUBMIT_BUTTON_CLEARANCE = 160;

/** The centered frame of the screens that come before the tabs. */
export function AuthLayout({ title, subtitle, onBack, children }: AuthLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <View style={styles.heading}>
          <AppLogo />
          <Text variant="display" role="heading" isCentered style={styles.title}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" isCentered style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
      {onBack && (
        <View style={[styles.backButton, { top: insets.top + spacing.xs }]}>
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        </View>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
    heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
    title: { marginTop: spacing.md },
    subtitle: { alignSelf: 'stretch' },
    backButton: { position: 'absolute', left: 6, borderRadius: radius.full, backgroundColor: colors.surface },
  });
}
