import type { SeriesScope } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScopePrompt } from '../../hooks/events/useEventEditor';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../overlays/Dialog';
import { OptionRow } from '../rows/OptionRow';
import type { RowContentProps } from '../rows/RowLayout';

const SCOPE_ROWS: Record<SeriesScope, RowContentProps> = {
  this: { label: 'This event', icon: 'calendar-today' },
  following: { label: 'This and following', icon: 'calendar-arrow-right' },
  all: { label: 'All events', icon: 'calendar-multiple' },
};

const ACTION_CONTENT = {
  update: { title: 'Change repeating event', label: 'Save changes', variant: 'primary' },
  delete: { title: 'Delete repeating event', label: 'Delete', variant: 'destructive' },
} as const;

export function SeriesScopeDialog({ action, scopes, getWarning, onSelect, onClose }: ScopePrompt): ReactElement {
  const [selectedScope, setSelectedScope] = useState(scopes[0] ?? 'this');
  const { title, label, variant } = ACTION_CONTENT[action];
  const warning = getWarning(selectedScope);
  return (
    <Dialog
      title={title}
      message={scopes.includes('all') ? undefined : 'To move the other events too, change Repeat.'}
      actions={[{ label, variant, onPress: () => onSelect(selectedScope) }]}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Apply to">
        {scopes.map((scope) => (
          <OptionRow
            key={scope}
            {...SCOPE_ROWS[scope]}
            isSelected={scope === selectedScope}
            onPress={() => setSelectedScope(scope)}
          />
        ))}
      </View>
      {warning !== null && (
        <View accessible role="alert">
          <Banner tone="warning" icon="alert" title={warning} />
        </View>
      )}
    </Dialog>
  );
}
