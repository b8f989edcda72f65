import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import { useToastControls } from '../../context/ToastContext';
import { useBackButton } from '../../hooks/device/useBackButton';
import { useScreenBlurListener } from '../../hooks/layout/useScreenBlurListener';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface SheetProps {
  title: string;
  /** Shown at the right of the title. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A text input inside a sheet must tell the sheet about its focus, so that the sheet rises with the keyboard. */
export const IsInsideSheetContext = createContext(false);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close sheet" />;
}

/** The library's default background and handle are announced as adjustable controls, but have no action. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted: render it conditionally, and unmount it in `onClose`.
 * Its children render in a portal above the navigator, one commit later. They cannot read a screen's own
 * contexts, and a text field's state must live in a child component, or typing would lag behind the input.
 */
export function Sheet({ title, action, onClose, children }: SheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const { dismissToast } = useToastControls();

  useBackButton(onClose);
  // The sheet would cover the next screen, and its props would stop updating with the hidden screen that renders it.
  useScreenBlurListener(onClose);
  // An earlier toast would cover the sheet's controls.
  useEffect(() => dismissToast(), [dismissToast]);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // Without `dismiss`, the keyboard's hide event cancels the closing animation and the content stays mounted.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  /** The closing animation that follows an unmount also ends in a dismissal, which must not call `onClose`. */
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
            {action}
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    background: { borderRadius: radius.sheet, backgroundColor: colors.surface, pointerEvents: 'none' },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.full,
      backgroundColor: colors.onSurfaceVariant,
      opacity: 0.4,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: MIN_TOUCH_TARGET,
      marginTop: -spacing.xs,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
  });
}
