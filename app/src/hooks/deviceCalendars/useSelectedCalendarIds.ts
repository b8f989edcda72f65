import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';

const SELECTED_CALENDAR_IDS_PREFERENCE: Preference<string[]> = {
  key: 'selectedDeviceCalendarIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useSelectedCalendarIds(): [calendarIds: string[], setCalendarIds: (calendarIds: string[]) => void] {
  return usePreference(SELECTED_CALENDAR_IDS_PREFERENCE);
}
