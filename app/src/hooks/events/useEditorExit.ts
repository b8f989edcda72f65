import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export interface EditorExit {
  /** True from `closeEditor` until the screen unmounts. */
  isClosing: boolean;
  /** Leaves the screen without a prompt. */
  closeEditor: () => void;
  /** Set while a navigation waits for the user's decision on the unsaved changes. */
  discardPrompt: { discardChanges: () => void; keepEditing: () => void } | null;
}

/** Intercepts the close button, the back button and the back gesture while `hasUnsavedChanges` is true. */
export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Navigates in an effect, because usePreventRemove releases the screen only after a render with `isClosing`.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  function resumeNavigation(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    isClosing,
    closeEditor: () => setIsClosing(true),
    discardPrompt: blockedAction && {
      discardChanges: () => resumeNavigation(blockedAction),
      keepEditing: () => setBlockedAction(null),
    },
  };
}
