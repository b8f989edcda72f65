export type ImportRoutes = Record<never, never>;

export const importScreens = <></>;
