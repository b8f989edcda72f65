import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../feedback/Banner';

interface ImportAlertProps {
  isOffline: boolean;
  errorMessage: string | null;
}

export function ImportAlert({ isOffline, errorMessage }: ImportAlertProps): ReactElement | null {
  if (isOffline) {
    return <Banner tone="warning" icon="cloud-off-outline" title="Connect to the internet to import" />;
  }
  if (errorMessage === null) {
    return null;
  }
  return (
    <View accessible role="alert">
      <Banner tone="danger" icon="alert-circle-outline" title="The import didn’t finish" message={errorMessage} />
    </View>
  );
}
