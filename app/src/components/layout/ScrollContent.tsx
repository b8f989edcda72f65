import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useThemedStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Leaves room under a focused field for its counter or error. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** The scrolling body of a screen. It keeps the focused field above the keyboard and clears the bottom safe area. */
export function ScrollContent({ children, footer, scrollRef }: ScrollContentProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: spacing.gutter + bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footerBackground, { paddingBottom: bottomInset }]}
        >
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    content: { gap: spacing.lg, padding: spacing.gutter },
    footerBackground: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.surface },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  });
}
