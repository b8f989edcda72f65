import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { DisplayNameSheet } from '../account/DisplayNameSheet';
import { Section } from '../layout/Section';
import { Avatar } from '../primitives/Avatar';
import { Pill } from '../primitives/Pill';
import { AvatarSheet } from '../profile/AvatarSheet';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'avatar' | 'displayName' | null>(null);

  return (
    <Section label="Account">
      <RowGroup>
        <ListRow
          icon="camera-outline"
          label="Photo"
          trailing={<Avatar person={user} size={34} />}
          onPress={() => setOpenSheet('avatar')}
        />
        <ListRow
          icon="account-outline"
          label="Name"
          value={user.displayName}
          onPress={() => setOpenSheet('displayName')}
        />
        <ListRow
          icon="email-outline"
          label="E-mail"
          value={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {!user.emailVerified && (
          <ListRow
            icon="email-check-outline"
            label="Verify e-mail"
            value="Not verified"
            trailing={<Pill label="Not verified" tone="warning" />}
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <ListRow
          icon="lock-outline"
          label="Password"
          value={user.hasPassword ? 'Change' : 'Not set'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      {openSheet === 'avatar' && <AvatarSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'displayName' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
