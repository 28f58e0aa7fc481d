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

/** Postfix and Exim reject a sender, or a missing login, only in their response to RCPT TO. */
const DELAYED_SENDER_REJECTION =
  /^530|sender (address rejected|verify failed)|relay(ing| access)? (denied|not permitted)/i;

export function classifySmtpError(error: unknown): DeliveryFailure {
  const { command = '', response = '', responseCode } = error as SmtpError;
  if (!responseCode) return { reason: 'server_unreachable', detail: null, isPermanent: false };

  const isPermanent = responseCode >= 500;
  const reason = DELAYED_SENDER_REJECTION.test(response) ? undefined : REASONS_BY_COMMAND[command];
  return {
    reason: isPermanent ? (reason ?? 'sender_rejected') : 'temporarily_rejected',
    // A response about the server's own SMTP account is only logged.
    detail: reason ? response.replace(/\p{Cc}+/gu, ' ').slice(0, MAX_DETAIL_LENGTH) : null,
    isPermanent,
  };
}
