import { createTransport, type Transporter } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '../../../shared/domain/input/signIn';
import type { Language } from '../../../shared/domain/language';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Bounds the whole delivery, because a server that sends a byte now and then never reaches an idle timeout. */
const DELIVERY_TIMEOUT_MS = 10_000;

export interface MailFailure {
  /** The mail server was still working at the timeout, and may deliver the message. */
  mayArrive: boolean;
  cause: Error;
}

interface MailTemplate {
  subject: string;
  introduction: string;
  conclusion: string;
}

const TEMPLATES: Record<Language, MailTemplate> = {
  en: {
    subject: 'Your Warmside sign-in code',
    introduction: 'Enter this code in Warmside to sign in:',
    conclusion: `It works once and expires in ${MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
  },
  fr: {
    subject: 'Votre code de connexion Warmside',
    introduction: 'Saisissez ce code dans Warmside pour vous connecter\u00a0:',
    conclusion: `Il ne sert qu’une fois et expire dans ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  es: {
    subject: 'Tu código de acceso de Warmside',
    introduction: 'Introduce este código en Warmside para iniciar sesión:',
    conclusion: `Solo sirve una vez y caduca en ${MINUTES} minutos. Si no lo has pedido, puedes ignorar este correo.`,
  },
};

export class CodeMailer {
  private readonly transport: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transport = createTransport({
      url: smtpUrl,
      dnsTimeout: CONNECTION_TIMEOUT_MS,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketCloseTimeout: 0,
    });
  }

  /** Resolves with null when the mail server has accepted the message. */
  async sendCode(email: string, code: string, language: Language): Promise<MailFailure | null> {
    const { subject, introduction, conclusion } = TEMPLATES[language];
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    try {
      await this.transport.sendMail({
        from: { name: 'Warmside', address: this.senderAddress },
        to: { name: '', address: email },
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
        subject,
        text: `${introduction}\n\n${code}\n\n${conclusion}\n`,
        signal,
      });
      return null;
    } catch (error) {
      // The text of an SMTP error can quote the recipient, so only its codes are kept.
      const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
      const cause = new Error(`SMTP failed with code ${errorCode} and responseCode ${responseCode}`);
      return { mayArrive: signal.aborted, cause };
    }
  }
}
