import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StackHeader } from '../layout/StackHeader';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const EXPLANATIONS = {
  Board: { title: 'This board is no longer available', message: 'Its owner deleted it, or you’re no longer a member.' },
  Task: { title: 'This task was deleted', message: 'You can restore it from “Recently deleted” in Board settings.' },
  Event: { title: 'This event was deleted', message: 'It’s no longer on your calendar.' },
};

/** Replaces a screen whose row is not on the device: a skeleton during the first download, then the reason. */
export function MissingContentScreen({ kind }: { kind: keyof typeof EXPLANATIONS }): ReactElement {
  const navigation = useNavigation();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const exitButton =
    kind === 'Board' ? (
      <Button
        label="Go to Boards"
        isCompact
        onPress={() => navigation.navigate('Tabs', { screen: 'Boards' }, { pop: true })}
      />
    ) : (
      <Button label="Go back" isCompact onPress={() => navigation.goBack()} />
    );

  return (
    <Screen header={<StackHeader title={kind} />}>
      <ScrollContent>
        {hasCompleteCopy ? (
          <EmptyState icon="delete-empty-outline" {...EXPLANATIONS[kind]}>
            {exitButton}
          </EmptyState>
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}
