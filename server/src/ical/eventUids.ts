import { idSchema } from '@weeklane/domain';

const UID_SUFFIX = '@weeklane';

export function formatEventUid(eventId: string): string {
  return eventId + UID_SUFFIX;
}

/** Returns the event id in a UID from `formatEventUid`, or undefined for any other UID. */
export function parseEventUid(uid: string): string | undefined {
  return uid.endsWith(UID_SUFFIX) ? idSchema.safeParse(uid.slice(0, -UID_SUFFIX.length)).data : undefined;
}
