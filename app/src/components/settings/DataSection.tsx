import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section } from '../layout/Section';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { ExportRow } from './ExportRow';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section label="Your data">
      <RowGroup>
        <ListRow
          icon="calendar-import"
          label="Import a calendar"
          detail="From Google, Apple or Outlook"
          onPress={() => navigation.navigate('CalendarImport')}
        />
        <ListRow
          icon="trello"
          label="Import from Trello"
          detail="A board with its cards and comments"
          onPress={() => navigation.navigate('TrelloImport')}
        />
        <ExportRow />
        <ListRow icon="shield-lock-outline" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </RowGroup>
    </Section>
  );
}
