import type { MailSender } from '../src/providers/mail-sender.ts';

export class FakeMailSender implements MailSender {
  /** Set to false to simulate a mail server outage. */
  isAvailable = true;
  readonly #codesByEmail = new Map<string, string>();
  readonly #logLine: ((line: string) => void) | undefined;

  constructor(logLine?: (line: string) => void) {
    this.#logLine = logLine;
  }

  async sendSignInCode(email: string, code: string): Promise<void> {
    if (!this.isAvailable) throw new Error('FakeMailSender is unavailable');
    this.#codesByEmail.set(email, code);
    this.#logLine?.(`Sign-in code for ${email}: ${code}`);
  }

  getLatestCode(email: string): string | undefined {
    return this.#codesByEmail.get(email);
  }
}
