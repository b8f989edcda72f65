import { isValidRequiredText, MAX_DISPLAY_NAME_LENGTH } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/forms/TextField';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useAccountTime } from '../../context/TimeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useMutate } from '../../hooks/data/useMutate';
import type { StackScreenProps } from '../../navigation/routes';
import { suggestDisplayName } from '../../services/formatting/names';
import { getTimeZoneCity } from '../../services/formatting/timeZoneOptions';

export function FirstRunProfileScreen({ navigation, route }: StackScreenProps<'FirstRunProfile'>): ReactElement {
  const { email } = useCurrentUser();
  const { deviceSettings } = useAccountTime();
  const mutate = useMutate();
  const [displayName, setDisplayName] = useState(() => suggestDisplayName(deviceSettings.deviceName, email));
  const timeZone = route.params?.timeZone ?? deviceSettings.timeZone;

  return (
    <AuthLayout title="Welcome to Weeklane" subtitle="Your team sees your name. Your calendar follows your time zone.">
      <TextField
        label="Your name"
        value={displayName}
        onChangeText={setDisplayName}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        textContentType="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Section label="Time zone">
        <RowGroup>
          <ListRow
            icon="earth"
            label={getTimeZoneCity(timeZone)}
            value="Change"
            onPress={() => navigation.navigate('FirstRunTimeZone', { timeZone })}
          />
        </RowGroup>
      </Section>
      <Button
        label="Get started"
        isDisabled={!isValidRequiredText(displayName, MAX_DISPLAY_NAME_LENGTH)}
        onPress={() => mutate({ type: 'updateUser', args: { displayName, timeZone } })}
      />
    </AuthLayout>
  );
}
