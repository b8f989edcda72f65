import { calendarFeedSchema, type CalendarFeed } from '@weeklane/domain';
import { parseResponse, type ApiClient } from './apiClient';

const FEED_PATH = '/me/feed';

export async function getFeed(api: ApiClient): Promise<CalendarFeed> {
  return parseResponse(calendarFeedSchema, await api.get(FEED_PATH));
}

/** Revokes the previous URL, if there is one. */
export async function createFeed(api: ApiClient): Promise<CalendarFeed> {
  return parseResponse(calendarFeedSchema, await api.put(FEED_PATH, {}));
}

export async function deleteFeed(api: ApiClient): Promise<void> {
  await api.delete(FEED_PATH);
}
