import type { ReactElement } from 'react';
import { useRecentQueries } from '../../hooks/search/useRecentQueries';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ScrollContent } from '../layout/ScrollContent';
import { Section } from '../layout/Section';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function RecentSearches({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactElement {
  const { queries, clearQueries } = useRecentQueries();

  return (
    <ScrollContent>
      {queries.length > 0 ? (
        <Section label="Recent searches">
          <RowGroup>
            {queries.map((query) => (
              <ListRow key={query} icon="history" label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </RowGroup>
          <Button label="Clear recent searches" variant="link" onPress={clearQueries} />
        </Section>
      ) : (
        <EmptyState
          icon="magnify"
          title="Find anything"
          message="Search your tasks, checklists, comments, events and boards, even offline."
        />
      )}
    </ScrollContent>
  );
}
