import type { ReactElement } from 'react';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';

export function EventEditorScreen(): ReactElement {
  return <MissingContentScreen kind="Event" />;
}
