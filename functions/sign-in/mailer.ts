export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Fails whenever `send` could not reach the mail server, and sends nothing. */
  check(): Promise<void>;
}
