import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { TimeZonePicker } from '../../components/pickers/TimeZonePicker';
import { useAccountTime } from '../../context/TimeContext';
import { useMutate } from '../../hooks/data/useMutate';
import type { StackScreenProps } from '../../navigation/routes';

export function TimeZoneScreen({ navigation }: StackScreenProps<'TimeZone'>): ReactElement {
  const { timeZone } = useAccountTime();
  const mutate = useMutate();

  function saveTimeZone(pickedTimeZone: string): void {
    if (pickedTimeZone !== timeZone) {
      mutate({ type: 'updateUser', args: { timeZone: pickedTimeZone } });
    }
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title="Time zone" />}>
      <TimeZonePicker value={timeZone} onChange={saveTimeZone} />
    </Screen>
  );
}
