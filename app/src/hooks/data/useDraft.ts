import { z } from 'zod';
import { usePreference } from './usePreference';

const draftSchema = z.string();

/** Unsaved text that survives closing its sheet or screen, and a restart. Set it to '' after saving. */
export function useDraft(draftKey: string): [text: string, setText: (text: string) => void] {
  return usePreference({ key: `draft:${draftKey}`, schema: draftSchema, defaultValue: '' });
}
