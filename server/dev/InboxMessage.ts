export interface InboxMessage {
  id: string;
  /** Envelope recipients, in lower case. */
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  /** The six-digit code of a sign-in e-mail; null for any other message. */
  signInCode: string | null;
  receivedAt: string;
}
