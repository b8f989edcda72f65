export type ImportRoutes = {
  CalendarFeed: undefined;
  CalendarImport: undefined;
  TrelloImport: undefined;
};

export const importScreens = <></>;
