export type CalendarRoutes = Record<never, never>;

export const calendarScreens = <></>;
