export type SearchRoutes = Record<never, never>;

export const searchScreens = <></>;
