import { SupportScreen } from '../../screens/support/SupportScreen';
import { SupportTicketScreen } from '../../screens/support/SupportTicketScreen';
import { Stack } from '../stack';

export type SupportRoutes = {
  Support: undefined;
  SupportTicket: { ticketId: string };
};

export const supportScreens = (
  <>
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="SupportTicket" component={SupportTicketScreen} />
  </>
);
