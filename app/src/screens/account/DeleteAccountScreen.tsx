import { useState, type ReactElement } from 'react';
import { DeletionConfirmDialog } from '../../components/account/DeletionConfirmDialog';
import { DeletionTimeline } from '../../components/account/DeletionTimeline';
import { OwnedBoardsSection } from '../../components/account/OwnedBoardsSection';
import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/forms/FieldError';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { RowGroup } from '../../components/rows/RowGroup';
import { ExportRow } from '../../components/settings/ExportRow';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';

export function DeleteAccountScreen(): ReactElement {
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.deleteAccount();
  }

  return (
    <Screen header={<StackHeader title="Delete account" />}>
      <ScrollContent>
        <DeletionTimeline erasureDateText={deletion.erasureDateText} />
        <OwnedBoardsSection summaries={deletion.ownedBoards} />
        <Section label="Keep a copy">
          <RowGroup>
            <ExportRow />
          </RowGroup>
        </Section>
        <FieldError message={deletion.errorMessage} />
        <Button
          label="Delete my account"
          variant="destructive"
          isBusy={deletion.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {isConfirming && (
        <DeletionConfirmDialog
          ownedBoardCount={deletion.ownedBoards.length}
          erasureDateText={deletion.erasureDateText}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
