export type SupportRoutes = {
  Support: undefined;
  SupportTicket: { ticketId: string };
};

export const supportScreens = <></>;
