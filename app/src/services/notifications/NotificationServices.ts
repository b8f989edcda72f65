export type NotificationServices = Record<never, never>;
