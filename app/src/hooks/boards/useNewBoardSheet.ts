import { assertCanOwnAnotherBoard, DomainError } from '@weeklane/domain';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { useShowError } from '../feedback/useShowError';

interface NewBoardSheetState {
  isOpen: boolean;
  /** Opens the Paywall instead when the user is at the board limit. */
  openSheet: () => void;
  closeSheet: () => void;
}

export function useNewBoardSheet(): NewBoardSheetState {
  const { engine, userId } = useSession();
  const now = useNow();
  const showError = useShowError();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    try {
      assertCanOwnAnotherBoard(engine.database.data, userId, now);
      setIsOpen(true);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      showError(error);
    }
  }

  return { isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
