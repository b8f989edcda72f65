import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { useDevicePreference } from '../data/usePreference';

const PENDING_INVITE_CODE: Preference<string | null> = {
  key: 'pendingInviteCode',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The code of an opened invite link that has not been offered yet. It survives sign-up and a restart. */
export function usePendingInviteCode(): [code: string | null, setCode: (code: string | null) => void] {
  return useDevicePreference(PENDING_INVITE_CODE);
}
