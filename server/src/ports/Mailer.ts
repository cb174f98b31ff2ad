export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept the mail. */
  sendMail(mail: Mail): Promise<void>;
}
