export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The mail server received the whole message and did not answer, so it may still deliver it. */
export class UnconfirmedDeliveryError extends Error {}

/** The mail server reported that the recipient's mailbox or domain does not exist. */
export class UnknownRecipientError extends Error {}

export interface Mailer {
  /** Any rejection but an `UnconfirmedDeliveryError` means that `email` will not be delivered. */
  send(email: Email): Promise<void>;
}
