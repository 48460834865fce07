import type { TicketCategory } from '@pannier/domain';

const GENERAL = ["I'm looking into this now.", 'Is there anything else that I can help with?'];

const BY_CATEGORY: Record<TicketCategory, string[]> = {
  delay: [
    "Thanks for telling us. Don't rush: ride safely.",
    'How much longer do you expect to be?',
  ],
  store_issue: [
    'Please take what is ready and go on to the customer.',
    "Please wait at the store. I'm calling them now.",
  ],
  customer_unreachable: [
    "I'm trying to reach the customer. Please stay at the door.",
    'Please take the bags back to the store.',
  ],
  payment: ["I'm checking your pay now.", 'Which order or payout is this about?'],
  app_problem: [
    'What were you doing when it happened, and what did the screen say?',
    'Please close the app and open it again. Your work is saved.',
  ],
  emergency: [
    "I'm here. Are you hurt?",
    "I'm calling you now.",
    'Forget the order and get somewhere safe.',
  ],
};

/** Openings that an agent can pick and then edit. */
export function savedReplies(category: TicketCategory): string[] {
  return [...BY_CATEGORY[category], ...GENERAL];
}
