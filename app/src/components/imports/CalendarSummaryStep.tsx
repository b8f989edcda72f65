import { useNavigation } from '@react-navigation/native';
import type { ImportResult } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { formatCount } from '../../services/formatting/formatCount';
import { Button } from '../controls/Button';
import { ScreenIntro } from '../layout/ScreenIntro';
import { ScrollContent } from '../layout/ScrollContent';
import { ImportWarnings } from './ImportWarnings';

interface CalendarSummaryStepProps {
  result: ImportResult;
  onImportAnother: () => void;
}

export function CalendarSummaryStep({ result, onImportAnother }: CalendarSummaryStepProps): ReactElement {
  const navigation = useNavigation();
  const hasEvents = result.importedCount > 0;
  return (
    <ScrollContent
      footer={
        <>
          {hasEvents && (
            <Button
              label="Open calendar"
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
            />
          )}
          <Button label="Import another file" variant={hasEvents ? 'link' : 'primary'} onPress={onImportAnother} />
        </>
      }
    >
      {hasEvents ? (
        <ScreenIntro
          icon="check-bold"
          title={`${formatCount(result.importedCount, 'event')} imported`}
          message="Find your events on Home and Schedule."
        />
      ) : (
        <ScreenIntro
          icon="calendar-remove-outline"
          tone="warning"
          title="No events imported"
          message="We couldn’t read any events in this file. Check that you exported the right calendar."
        />
      )}
      {(hasEvents || result.warnings.length > 0) && <ImportWarnings warnings={result.warnings} />}
    </ScrollContent>
  );
}
