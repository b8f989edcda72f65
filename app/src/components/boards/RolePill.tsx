import type { ReactElement } from 'react';
import { Pill } from '../primitives/Pill';

export function RolePill({ isOwner }: { isOwner: boolean }): ReactElement {
  return isOwner ? <Pill label="Owner" tone="accent" /> : <Pill label="Member" />;
}
