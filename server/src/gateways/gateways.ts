import type { Device, PushKind } from '@pannier/domain';

// Every call resolves once the other side has accepted it, and rejects otherwise. `id` stays the
// same across retries, so that the other side can drop repeats.

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(id: string, mail: Mail): Promise<void>;
}

export interface Sms {
  to: string;
  text: string;
}

export interface SmsGateway {
  send(id: string, sms: Sms): Promise<void>;
}

export interface Push {
  /** A rider's id, or the platform's own id of a customer. */
  recipient: string;
  kind: PushKind;
  orderId?: string;
  ticketId?: string;
  expiresAt?: string;
  title: string;
  body: string;
  url: string;
}

export interface PushGateway {
  /** Pushes to this rider go to this phone until its sign-in ends. */
  registerDevice(riderId: string, device: Device): Promise<void>;
  send(id: string, push: Push): Promise<void>;
}

export interface CallRequest {
  orderId: string;
  riderPhone: string;
  customerPhone: string;
}

export interface CallGateway {
  connect(id: string, call: CallRequest): Promise<{ dialNumber: string }>;
}

export interface PayoutRequest {
  payoutId: string;
  riderId: string;
  payeeRef: string | null;
  /** What the rider receives, after the fee. */
  amount: number;
  currency: string;
}

export interface PayoutAnswer {
  status: 'paid' | 'processing' | 'failed';
  providerRef?: string | null | undefined;
  reason?: string | null | undefined;
}

export interface PayoutGateway {
  /** The same request again asks for its status. */
  pay(payout: PayoutRequest): Promise<PayoutAnswer>;
}

/** A gateway that the operator has not set up is absent, and its feature says so. */
export interface Gateways {
  mail?: MailGateway | undefined;
  sms?: SmsGateway | undefined;
  push?: PushGateway | undefined;
  call?: CallGateway | undefined;
  payout?: PayoutGateway | undefined;
}
