import type { EventFieldErrors } from '@weeklane/domain';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { EditorExit } from '../../hooks/events/useEditorExit';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StackHeader } from '../layout/StackHeader';
import { Dialog } from '../overlays/Dialog';

interface EventEditorLayoutProps {
  title: string;
  headerAction?: ReactNode;
  /** Shown above the save button, so that it is visible at any scroll offset. */
  warning?: ReactNode;
  errors: EventFieldErrors;
  saveLabel?: string;
  onSave: () => void;
  discardPrompt: EditorExit['discardPrompt'];
  children: ReactNode;
}

export function EventEditorLayout({
  title,
  headerAction,
  warning,
  errors,
  saveLabel = 'Save',
  onSave,
  discardPrompt,
  children,
}: EventEditorLayoutProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const animated = !useReducedMotion();

  /** The title and the times are at the top of the form, and the notes at its end. */
  function scrollToError(): void {
    if (errors.title ?? errors.end) {
      scrollRef.current?.scrollTo({ y: 0, animated });
    } else if (errors.notes) {
      scrollRef.current?.scrollToEnd({ animated });
    }
  }

  function submitForm(): void {
    scrollToError();
    onSave();
  }

  const footer = (
    <>
      {warning}
      <Button label={saveLabel} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} action={headerAction} isModal />}>
      <ScrollContent scrollRef={scrollRef} footer={footer}>
        {children}
      </ScrollContent>
      {discardPrompt && (
        <Dialog
          title="Discard your changes?"
          message="What you entered hasn’t been saved."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: discardPrompt.discardChanges }]}
          closeLabel="Keep editing"
          onClose={discardPrompt.keepEditing}
        />
      )}
    </Screen>
  );
}
