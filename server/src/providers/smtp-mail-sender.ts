import { createTransport, type SMTPTransportOptions, type Transporter } from 'nodemailer';

import type { MailSender } from './mail-sender.ts';

export interface SmtpSettings {
  host: string;
  port: number;
  credentials: { user: string; pass: string } | undefined;
  senderAddress: string;
}

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
/** Below the app's 10-second request timeout, so that the app receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 7000;

/** Requires TLS unless `host` is this machine, where the traffic never reaches a network. */
export function createTransportOptions({
  host,
  port,
  credentials,
}: SmtpSettings): SMTPTransportOptions {
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  return {
    host,
    port,
    auth: credentials,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export class SmtpMailSender implements MailSender {
  readonly #transporter: Transporter;

  constructor(settings: SmtpSettings) {
    this.#transporter = createTransport(createTransportOptions(settings), {
      from: settings.senderAddress,
    });
  }

  async sendSignInCode(email: string, code: string): Promise<void> {
    await this.#transporter.sendMail({
      to: email,
      subject: `${code} is your Toile code`,
      text: [
        `Your Toile code is ${code}`,
        'Enter it in the app within 10 minutes. It works once.',
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  }
}
