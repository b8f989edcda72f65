import type { TrelloPreviewList } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../../config/taskLabels';
import { formatCount } from '../../../services/formatting/formatCount';
import { Section } from '../../layout/Section';
import { Pill } from '../../primitives/Pill';
import { Text } from '../../primitives/Text';
import { ListRow } from '../../rows/ListRow';
import { RowGroup } from '../../rows/RowGroup';
import { STATUS_TONES } from './statusTones';

interface ListMappingSectionProps {
  lists: TrelloPreviewList[];
  /** Without it the rows are read-only. */
  onPressList?: (list: TrelloPreviewList) => void;
}

export function ListMappingSection({ lists, onPressList }: ListMappingSectionProps): ReactElement {
  return (
    <Section label="Where each list goes">
      <Text variant="detail" color="onSurfaceVariant">
        We guessed from the names and order. Tap a list to change its column.
      </Text>
      <RowGroup>
        {lists.map((list) => (
          <ListRow
            key={list.id}
            label={list.name}
            detail={formatCount(list.cardCount, 'card')}
            value={STATUS_LABELS[list.status]}
            trailing={<Pill label={STATUS_LABELS[list.status]} tone={STATUS_TONES[list.status]} />}
            onPress={onPressList && (() => onPressList(list))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
