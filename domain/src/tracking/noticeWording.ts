import type { CustomerPushKind } from '../devices/push';

export interface NoticeFacts {
  storeName: string;
  riderName: string;
  /** The end of the wait on the door's clock, which stays true however late the notice arrives. */
  waitEndsClock: string | null;
}

export interface NoticeWording {
  title: string;
  /** Stands alone as a text message. It shows on locked screens, so it never holds the PIN. */
  body: string;
}

export function wordNotice(kind: CustomerPushKind, facts: NoticeFacts): NoticeWording {
  const { riderName, waitEndsClock } = facts;
  const order = `your order from ${facts.storeName}`;
  switch (kind) {
    case 'en_route':
      return {
        title: 'Your order is on the way',
        body: `${riderName} is on the way with ${order}.`,
      };
    case 'approaching':
      return {
        title: 'Your order is close by',
        body: `${riderName} is close by with ${order}. Have your PIN ready.`,
      };
    case 'rider_waiting':
      return {
        title: 'Your rider is waiting',
        body: `${riderName} is at your door with ${order} and can wait until ${waitEndsClock}.`,
      };
    case 'delivered':
      return { title: 'Your order was delivered', body: `${riderName} has delivered ${order}.` };
  }
}
