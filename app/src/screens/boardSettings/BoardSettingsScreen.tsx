import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function BoardSettingsScreen(): ReactElement {
  return <Screen header={<StackHeader title="Board settings" />}>{null}</Screen>;
}
