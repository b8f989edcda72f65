export type TeamRoutes = Record<never, never>;

export const teamScreens = <></>;
