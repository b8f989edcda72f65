import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { TimeZonePicker } from '../../components/pickers/TimeZonePicker';
import type { StackScreenProps } from '../../navigation/routes';

export function FirstRunTimeZoneScreen({ navigation, route }: StackScreenProps<'FirstRunTimeZone'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Time zone" />}>
      <TimeZonePicker
        value={route.params.timeZone}
        onChange={(timeZone) => navigation.popTo('FirstRunProfile', { timeZone })}
      />
    </Screen>
  );
}
