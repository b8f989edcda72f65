import { useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../primitives/Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked above the button that closes the dialog. */
  actions: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

const PADDING = 20;

/** A question that is open while it is mounted. It appears above sheets. */
export function Dialog({
  title,
  message,
  actions,
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  // The buttons stay visible below long content, except when the keyboard leaves room only for the focused field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const buttons = (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} isCompact {...action} />
      ))}
      <Button label={closeLabel} variant="secondary" isCompact onPress={onClose} />
    </View>
  );

  /** Shows that long content scrolls. iOS ignores `persistentScrollbar`. */
  function flashScrollIndicators(): void {
    scrollRef.current?.flashScrollIndicators();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={flashScrollIndicators}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            persistentScrollbar
          >
            <View style={styles.content}>
              <Text variant="section" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
              {children}
            </View>
            {isKeyboardVisible && buttons}
          </ScrollView>
          {!isKeyboardVisible && buttons}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function createStyles({ colors, raisedShadow }: Theme) {
  return StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.scrim,
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 380,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
      boxShadow: raisedShadow,
    },
    content: { gap: spacing.md, padding: PADDING, paddingBottom: spacing.xs },
    actions: { gap: spacing.sm, padding: PADDING, paddingTop: spacing.md },
  });
}
