import type { Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { getInitials } from '../../services/formatting/names';
import { InitialsCircle } from '../primitives/InitialsCircle';

export function BoardBadge({ board, size = 32 }: { board: Board; size?: number }): ReactElement {
  return <InitialsCircle initials={getInitials(board.name, 1)} color={board.color} size={size} />;
}
