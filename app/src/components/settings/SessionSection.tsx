import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { SignOutDialog } from '../account/SignOutDialog';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function SessionSection(): ReactElement {
  const navigation = useNavigation();
  const { deletionRequestedAt } = useCurrentUser();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow icon="logout" label="Sign out" hasChevron={false} onPress={() => setIsConfirmingSignOut(true)} />
        {deletionRequestedAt === null && (
          <ListRow
            icon="trash-can-outline"
            label="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
