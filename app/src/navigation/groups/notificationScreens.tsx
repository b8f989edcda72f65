export type NotificationRoutes = Record<never, never>;

export const notificationScreens = <></>;
