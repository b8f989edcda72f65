import type { ReactElement } from 'react';
import { useAppearance, type Appearance } from '../../hooks/device/useAppearance';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Section } from '../layout/Section';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const [appearance, setAppearance] = useAppearance();
  return (
    <Section label="Appearance">
      <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
    </Section>
  );
}
