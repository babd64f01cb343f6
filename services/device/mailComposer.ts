export interface MailMessage {
  recipients: string[];
  subject: string;
  body: string;
  attachmentUri: string;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  /** Resolves when the composer closes, which does not prove delivery. */
  composeMail(message: MailMessage): Promise<void>;
}
