import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildPage } from '../../../jest/factories';
import { renderScreen } from '../../../jest/render';
import { SupportScreen } from './SupportScreen';
import { SupportTicketScreen } from './SupportTicketScreen';

const at = '2027-07-16T01:14:00.000Z';
const question = { id: 'message-1', author: 'user', body: 'How do I pause them?', at };

function buildTicket(overrides = {}) {
  return {
    id: 'ticket-1',
    ticketNumber: 1042,
    subject: 'Checks over the winter',
    status: 'open',
    messages: [question],
    device: null,
    hasUnreadReply: false,
    lastMessageAt: at,
    ...overrides,
  };
}

describe('SupportScreen', () => {
  async function submitRequest(handlers) {
    const context = await renderScreen(SupportScreen, {
      me: buildMe({ member: null, organisation: null, parks: [] }),
      handlers: { 'GET /support-tickets': buildPage(), ...handlers },
    });
    await context.user.paste(screen.getByLabelText('Subject'), 'Checks over the winter');
    await context.user.paste(screen.getByLabelText('Message'), question.body);
    await context.user.press(screen.getByRole('button', { name: 'Send request' }));
    return context;
  }

  it('shows a sent request under the form, for a user with no organisation', async () => {
    const tickets = [];

    await submitRequest({
      'GET /support-tickets': () => buildPage(tickets),
      'POST /support-tickets': () => (tickets[0] = buildTicket()),
    });

    expect(await screen.findByText(question.body)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('links to an unread reply on an earlier request', async () => {
    const tickets = [buildTicket(), buildTicket({ id: 'ticket-2', hasUnreadReply: true })];
    const { user, navigations } = await renderScreen(SupportScreen, {
      handlers: { 'GET /support-tickets': buildPage(tickets) },
    });

    await user.press(await screen.findByRole('button', { name: 'Read reply' }));

    expect(navigations).toMatchObject([
      { name: 'SupportTicket', params: { ticketId: 'ticket-2' } },
    ]);
  });

  it('shows the age of saved requests offline', async () => {
    const { services } = await renderScreen(SupportScreen, {
      handlers: { 'GET /support-tickets': buildPage([buildTicket()]) },
    });
    await screen.findByText(question.body);

    await act(async () => services.networkMonitor.setOnline(false));

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  describe('while offline', () => {
    async function renderOffline() {
      const context = await renderScreen(SupportScreen, {
        handlers: { 'GET /support-tickets': buildPage(), 'POST /support-tickets': buildTicket() },
      });
      await act(async () => context.services.networkMonitor.setOnline(false));
      return context;
    }

    it('disables the submit button and gives the reason', async () => {
      await renderOffline();

      expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
      expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    });

    it('keeps the input, which can be sent after reconnecting', async () => {
      const { api, services, user } = await renderOffline();
      await user.paste(screen.getByLabelText('Subject'), 'Checks over the winter');
      await user.paste(screen.getByLabelText('Message'), question.body);
      await act(async () => services.networkMonitor.setOnline(true));

      await user.press(screen.getByRole('button', { name: 'Send request' }));

      await screen.findByText(/Request sent/);
      expect(api.getRequests('POST /support-tickets')).toMatchObject([
        { body: { subject: 'Checks over the winter', message: question.body } },
      ]);
    });
  });

  it('attaches the device details', async () => {
    const { api, services } = await submitRequest({ 'POST /support-tickets': buildTicket() });

    await screen.findByText(/Request sent/);
    expect(api.getRequests('POST /support-tickets')[0].body.device).toEqual(services.deviceInfo);
  });

  it('repeats the text and clientId when a failed request is retried', async () => {
    const { api, user } = await submitRequest({});
    await screen.findByText(/couldn’t reach Pitchwarden/);

    await user.press(screen.getByRole('button', { name: 'Send request' }));

    await waitFor(() => expect(api.getRequests('POST /support-tickets')).toHaveLength(2));
    const [firstRequest, secondRequest] = api.getRequests('POST /support-tickets');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('SupportTicketScreen', () => {
  async function renderThread(overrides = {}) {
    const ticket = buildTicket(overrides);
    const context = await renderScreen(SupportTicketScreen, {
      params: { ticketId: ticket.id },
      handlers: {
        'GET /support-tickets/ticket-1': () => ticket,
        'PATCH /support-tickets/ticket-1': ({ body }) => Object.assign(ticket, body),
        'POST /support-tickets/ticket-1/messages': ({ body }) => {
          ticket.messages.push({ ...question, ...body, id: 'message-2' });
          return ticket;
        },
      },
    });
    await screen.findByText('You · 02:14');
    return context;
  }

  it('moves a sent message from the field to the thread', async () => {
    const { user } = await renderThread();

    await user.paste(screen.getByLabelText('Write a message'), 'Any news?');
    await user.press(screen.getByRole('button', { name: 'Send message' }));

    expect(await screen.findByText('Any news?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  it('reopens a closed request', async () => {
    const { user } = await renderThread({ status: 'closed' });

    await user.press(screen.getByRole('button', { name: 'Reopen request' }));

    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  it('marks the notification of a displayed reply as read', async () => {
    const { api } = await renderThread({ hasUnreadReply: true });

    await waitFor(() =>
      expect(api.getRequests('POST /notifications/read')).toMatchObject([
        { body: { targetId: 'ticket-1' } },
      ]),
    );
  });
});
