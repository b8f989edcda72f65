export type ProfileRoutes = Record<never, never>;

export const profileScreens = <></>;
