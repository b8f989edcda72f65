import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';

export function SearchScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Search" />}>
      <ScrollContent>
        <EmptyState icon="magnify" title="Find anything" message="Tasks, checklists, comments, events and boards." />
      </ScrollContent>
    </Screen>
  );
}
