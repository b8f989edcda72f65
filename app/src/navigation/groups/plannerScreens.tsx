import { PlanWeekScreen } from '../../screens/planner/PlanWeekScreen';
import { MODAL_OPTIONS, Stack } from '../Stack';

export type PlannerRoutes = {
  PlanWeek: undefined;
};

export const plannerScreens = <Stack.Screen name="PlanWeek" component={PlanWeekScreen} options={MODAL_OPTIONS} />;
