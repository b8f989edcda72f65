import type { ReactElement, ReactNode } from 'react';
import type { DateTimePickerProps } from '../../services/device/DateTimePickerProps';
import { Dialog } from '../overlays/Dialog';

interface PickerDialogProps extends DateTimePickerProps {
  children: ReactNode;
}

/** Frames a picker that has no dialog of its own. "Done" picks `value`. */
export function PickerDialog({ mode, value, onPick, onClose, children }: PickerDialogProps): ReactElement {
  function confirmValue(): void {
    onPick(value);
    onClose();
  }

  return (
    <Dialog title={`Pick a ${mode}`} actions={[{ label: 'Done', onPress: confirmValue }]} onClose={onClose}>
      {children}
    </Dialog>
  );
}
