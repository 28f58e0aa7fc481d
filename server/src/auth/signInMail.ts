import type { Language } from '@treuva/domain/languages';
import { renderMailBody } from '../mail/mailBody';
import type { Mail } from '../mail/mailer';

interface SignInTexts {
  subject: string;
  intro: string;
  formatNotice: (lifetimeMinutes: number) => string;
}

const TEXTS: Record<Language, SignInTexts> = {
  de: {
    subject: 'Ihr Anmeldecode für Treuva',
    intro: 'Geben Sie diesen Code in der App ein:',
    formatNotice: minutes =>
      `Er gilt ${minutes} Minuten. Falls Sie ihn nicht angefordert haben, müssen Sie nichts tun.`,
  },
  fr: {
    subject: 'Votre code de connexion Treuva',
    intro: 'Saisissez ce code dans l’application :',
    formatNotice: minutes =>
      `Il est valable ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
  },
  it: {
    subject: 'Il suo codice di accesso a Treuva',
    intro: 'Inserisca questo codice nell’app:',
    formatNotice: minutes =>
      `È valido per ${minutes} minuti. Se non lo ha richiesto, ignori questo messaggio.`,
  },
  en: {
    subject: 'Your Treuva sign-in code',
    intro: 'Enter this code in the app:',
    formatNotice: minutes =>
      `It is valid for ${minutes} minutes. If you did not ask for it, you can ignore this mail.`,
  },
};

export function createSignInMail(
  to: string,
  language: Language,
  code: string,
  lifetimeMinutes: number,
): Mail {
  const { subject, intro, formatNotice } = TEXTS[language];
  const body = renderMailBody({
    language,
    heading: subject,
    blocks: [
      { type: 'paragraph', text: intro },
      { type: 'highlight', text: code },
      { type: 'paragraph', text: formatNotice(lifetimeMinutes) },
    ],
  });
  return { to, subject, ...body };
}
