import type { DeliveryFailureReason } from '@treuva/domain/contract/deliveries';

export interface DeliveryFailure {
  reason: DeliveryFailureReason;
  detail: string | null;
  isPermanent: boolean;
}

/** The properties that nodemailer adds to an error when the SMTP server has answered. */
interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
}

const MAX_DETAIL_LENGTH = 300;

const REASONS_BY_COMMAND: Record<string, DeliveryFailureReason> = {
  'RCPT TO': 'recipient_rejected',
  DATA: 'message_rejected',
};

export function classifySmtpError(error: unknown): DeliveryFailure {
  const { command = '', response = '', responseCode } = error as SmtpError;
  if (!responseCode) return { reason: 'server_unreachable', detail: null, isPermanent: false };

  const reason = REASONS_BY_COMMAND[command] ?? 'sender_rejected';
  // A response to any other command concerns the server's own SMTP account, not the company.
  const detail =
    reason === 'sender_rejected'
      ? null
      : response.replace(/\p{Cc}+/gu, ' ').slice(0, MAX_DETAIL_LENGTH);
  const isPermanent = responseCode >= 500;
  return { reason: isPermanent ? reason : 'temporarily_rejected', detail, isPermanent };
}
