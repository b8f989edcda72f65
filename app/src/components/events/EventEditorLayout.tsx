import type { ReactElement, ReactNode } from 'react';
import type { EditorExit } from '../../hooks/events/useEditorExit';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StackHeader } from '../layout/StackHeader';
import { Dialog } from '../overlays/Dialog';

interface EventEditorLayoutProps {
  title: string;
  headerAction?: ReactNode;
  saveLabel?: string;
  onSave: () => void;
  discardPrompt: EditorExit['discardPrompt'];
  children: ReactNode;
}

export function EventEditorLayout({
  title,
  headerAction,
  saveLabel = 'Save',
  onSave,
  discardPrompt,
  children,
}: EventEditorLayoutProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} action={headerAction} isModal />}>
      <ScrollContent footer={<Button label={saveLabel} onPress={onSave} />}>{children}</ScrollContent>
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
