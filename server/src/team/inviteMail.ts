import type { User } from '@treuva/domain/contract/auth';
import type { Membership } from '@treuva/domain/contract/team';
import { formatDate } from '@treuva/domain/dates';
import type { Language } from '@treuva/domain/languages';
import type { Role } from '@treuva/domain/roles';
import { getInviteExpiryDate } from '@treuva/domain/team/invites';
import { renderMailBody } from '../mail/mailBody';
import type { Mail } from '../mail/mailer';

interface InviteTexts {
  formatSubject: (companyName: string) => string;
  formatIntro: (inviterName: string, companyName: string) => string;
  instructions: string;
  labels: { email: string; role: string; expiryDate: string };
  roles: Record<Role, string>;
}

const TEXTS: Record<Language, InviteTexts> = {
  de: {
    formatSubject: company => `Einladung zu ${company} auf Treuva`,
    formatIntro: (inviter, company) => `${inviter} lädt Sie ins Team von ${company} ein.`,
    instructions:
      'Öffnen Sie die Treuva-App und melden Sie sich mit dieser E-Mail-Adresse an. Ein Passwort brauchen Sie nicht.',
    labels: { email: 'E-Mail-Adresse', role: 'Rolle', expiryDate: 'Läuft ab am' },
    roles: {
      owner: 'Inhaber',
      admin: 'Admin',
      member: 'Mitglied',
      viewer: 'Leser',
      operator: 'Treuhänder',
    },
  },
  fr: {
    formatSubject: company => `Invitation à rejoindre ${company} sur Treuva`,
    formatIntro: (inviter, company) => `${inviter} vous invite dans l’équipe de ${company}.`,
    instructions:
      'Ouvrez l’application Treuva et connectez-vous avec cette adresse e-mail. Aucun mot de passe n’est nécessaire.',
    labels: { email: 'Adresse e-mail', role: 'Rôle', expiryDate: 'Expire le' },
    roles: {
      owner: 'Propriétaire',
      admin: 'Admin',
      member: 'Membre',
      viewer: 'Lecteur',
      operator: 'Fiduciaire',
    },
  },
  it: {
    formatSubject: company => `Invito a unirsi a ${company} su Treuva`,
    formatIntro: (inviter, company) => `${inviter} la invita nel team di ${company}.`,
    instructions:
      'Apra l’app Treuva e acceda con questo indirizzo e-mail. Non serve alcuna password.',
    labels: { email: 'Indirizzo e-mail', role: 'Ruolo', expiryDate: 'Scade il' },
    roles: {
      owner: 'Titolare',
      admin: 'Admin',
      member: 'Membro',
      viewer: 'Lettore',
      operator: 'Fiduciario',
    },
  },
  en: {
    formatSubject: company => `Invitation to join ${company} on Treuva`,
    formatIntro: (inviter, company) => `${inviter} invites you to the team of ${company}.`,
    instructions:
      'Open the Treuva app and sign in with this e-mail address. You do not need a password.',
    labels: { email: 'E-mail address', role: 'Role', expiryDate: 'Expires on' },
    roles: {
      owner: 'Owner',
      admin: 'Admin',
      member: 'Member',
      viewer: 'Viewer',
      operator: 'Operator',
    },
  },
};

/** The mail holds no link or secret: signing in with the address is what accepts the invite. */
export function createInviteMail(invite: Membership, inviter: User, companyName: string): Mail {
  const { formatSubject, formatIntro, instructions, labels, roles } = TEXTS[inviter.language];
  const subject = formatSubject(companyName);
  const body = renderMailBody({
    language: inviter.language,
    heading: subject,
    blocks: [
      { type: 'paragraph', text: formatIntro(inviter.displayName, companyName) },
      {
        type: 'table',
        rows: [
          [labels.email, invite.email],
          [labels.role, roles[invite.role]],
          [labels.expiryDate, formatDate(getInviteExpiryDate(invite.invitedAt))],
        ],
      },
      { type: 'paragraph', text: instructions },
    ],
  });
  return { to: invite.email, replyTo: inviter.email, subject, ...body };
}
