import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import { type Config, InjectConfig } from '../config/config.js';

export type MailContent = Pick<SendMailOptions, 'subject' | 'text' | 'html' | 'attachments'>;

// The user waits on the page while the message is sent.
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: Transporter;

  constructor(@InjectConfig() private readonly config: Config) {
    this.transport = createTransport({
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
      dnsTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Returns whether the SMTP server accepted the message. */
  async sendMail(to: string, content: MailContent): Promise<boolean> {
    try {
      await this.transport.sendMail({ ...content, from: this.config.MAIL_FROM, to });
      return true;
    } catch (error) {
      // The error's message can quote the recipient's address.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      this.logger.error({ code: 'mail_failed', cause: code, responseCode });
      return false;
    }
  }
}
