import type { Timestamp } from '../dates';
import type { DeliveryKind } from '../deliveries/content';
import type { Endpoints } from './endpoint';

/** `withdrawn` means that the document became obsolete while its mail was waiting for a retry. */
export type DeliveryStatus = 'queued' | 'handed_over' | 'failed' | 'shared' | 'withdrawn';

export type DeliveryFailureReason =
  | 'recipient_rejected'
  | 'message_rejected'
  | 'sender_rejected'
  | 'temporarily_rejected'
  | 'server_unreachable'
  | 'pdf_failed';

/** One document for the customer, and the state of its latest mail. */
export interface Delivery {
  id: string;
  invoiceId: string;
  kind: DeliveryKind;
  /** Null unless `kind` is `reminder`. */
  reminderLevel: number | null;
  status: DeliveryStatus;
  /** Null if the document was never mailed. */
  recipient: string | null;
  /** Also set while a queued mail waits for its retry. */
  failureReason: DeliveryFailureReason | null;
  /** The SMTP server's response, if it sent one. */
  failureDetail: string | null;
  resendCount: number;
  /** When `status` was last set. */
  statusChangedAt: Timestamp;
  createdAt: Timestamp;
}

export const deliveryEndpoints = {} satisfies Endpoints;
