import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';

const MONTH_COLLAPSE_PREFERENCE: Preference<boolean> = {
  key: 'isMonthCollapsed',
  schema: z.boolean(),
  defaultValue: false,
};

export function useMonthCollapse(): [isCollapsed: boolean, setIsCollapsed: (isCollapsed: boolean) => void] {
  return usePreference(MONTH_COLLAPSE_PREFERENCE);
}
