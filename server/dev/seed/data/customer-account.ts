// The saves, wishlist and tickets of customer@example.com. Each list is newest first.
import type { TicketFields, TicketStatus } from '@toile/contract';

export const SAVED_POSTS = [
  'dresses-garnet-slip',
  'outerwear-camel-coat',
  'traditional-wax-print-gown',
  'suits-forest-wool',
];

export const SAVED_PRODUCTS = [
  'dresses-gold-slip',
  'outerwear-red-coat',
  'skirts-rust-pleated',
  'accessories-wax-print-tote',
  'shirts-adire',
];

export const WISHLIST_PRODUCTS = [
  'dresses-floral-gown',
  'outerwear-check-coat',
  'accessories-canvas-tote',
  'traditional-wax-print-gown',
];

export const TICKETS: (TicketFields & { daysAgo: number; status: TicketStatus; reply?: string })[] =
  [
    {
      daysAgo: 0.8,
      status: 'open',
      type: 'complaint',
      subject: 'My card was declined for a coat',
      body: 'The payment showed as confirming and was then declined. Can you check that I was not charged?',
    },
    {
      daysAgo: 7,
      status: 'answered',
      type: 'question',
      subject: 'Can I change my measurements after paying?',
      body: 'I think I measured my sleeve too short. Is it too late to fix it?',
      reply:
        'You can correct them until the designer starts work. Open the project and tap Correct measurements; the designer sees both the old and the new values.',
    },
    {
      daysAgo: 46,
      status: 'closed',
      type: 'question',
      subject: 'Where does my refund go?',
      body: 'I cancelled a shirt yesterday. Will the money go back to my card?',
      reply: 'Yes, the full amount has gone back to the card you paid with.',
    },
  ];
