export type PlannerRoutes = Record<never, never>;

export const plannerScreens = <></>;
