import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../feedback/Banner';

export function UnverifiedEmailBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      title="Your e-mail isn’t verified"
      message="Verify it so that you can always get back into your account."
      actions={[
        { label: 'Verify', onPress: () => navigation.navigate('VerifyEmail') },
        { label: 'Change address', onPress: () => navigation.navigate('ChangeEmail') },
      ]}
    />
  );
}
