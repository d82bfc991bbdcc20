import type { Mailer, MailMessage } from '../../server/auth/Mailer';

export class MemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }

  getLatestCode(email: string): string {
    const code = this.messages
      .findLast(({ to }) => to === email)
      ?.text.match(/\d{6}/)?.[0];
    if (!code) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return code;
  }
}
