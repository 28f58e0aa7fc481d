import type { NewFile } from '../files/storedFiles';
import { renderMailBody } from '../mail/mailBody';
import type { Mail } from '../mail/mailer';
import type { DeliveryDocument } from './deliveryPdf';
import { toParagraphBlocks } from './letters/mailBlocks';
import { TEXTS_BY_LANGUAGE } from './texts/textsByLanguage';

export function composeMail(
  { delivery, letter, mailBlocks }: DeliveryDocument,
  pdf: NewFile,
): Omit<Mail, 'to' | 'replyTo'> {
  const { language, title, senderName, senderLines } = letter;
  const { greeting, signOff } = TEXTS_BY_LANGUAGE[language];
  const signature = [senderName, ...senderLines].join('\n');
  const blocks = [
    ...toParagraphBlocks([greeting]),
    ...mailBlocks,
    ...toParagraphBlocks([signOff, signature]),
  ];
  return {
    subject: `${title} – ${senderName}`,
    ...renderMailBody({ language, heading: title, blocks }),
    fromName: senderName,
    // Mail clients hide a repeated Message-ID, which is right for a retry but not for a Resend.
    messageKey: `${delivery.id}.${delivery.resendCount}`,
    attachments: [{ filename: pdf.fileName, contentType: pdf.mimeType, content: pdf.bytes }],
  };
}
