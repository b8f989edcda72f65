import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { useDevicePreference } from '../data/usePreference';

const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.output<typeof appearanceSchema>;

const APPEARANCE_PREFERENCE: Preference<Appearance> = {
  key: 'appearance',
  schema: appearanceSchema,
  defaultValue: 'system',
};

export function useAppearance(): [appearance: Appearance, setAppearance: (appearance: Appearance) => void] {
  return useDevicePreference(APPEARANCE_PREFERENCE);
}
