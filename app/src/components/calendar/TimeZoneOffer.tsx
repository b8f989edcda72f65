export function TimeZoneOffer(): null {
  return null;
}
