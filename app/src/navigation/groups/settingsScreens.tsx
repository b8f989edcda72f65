export type SettingsRoutes = Record<never, never>;

export const settingsScreens = <></>;
