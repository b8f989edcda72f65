import type { ReactElement } from 'react';

/** Renders nothing while no task is at risk. */
export function AtRiskBanner(): ReactElement | null {
  return null;
}
