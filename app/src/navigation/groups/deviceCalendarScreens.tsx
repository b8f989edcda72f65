export type DeviceCalendarRoutes = Record<never, never>;

export const deviceCalendarScreens = <></>;
