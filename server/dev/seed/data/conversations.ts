import type { Role } from '@toile/contract';

import type { AccountKey } from './accounts.ts';

export interface ConversationSeed {
  customer: AccountKey;
  designer: AccountKey;
  originPost?: string;
  /** Oldest first. */
  messages: { hoursAgo: number; from: Role; text?: string; image?: string; isUnread?: true }[];
}

export const CONVERSATIONS: ConversationSeed[] = [
  {
    customer: 'customer',
    designer: 'designer',
    originPost: 'dresses-emerald-gown',
    messages: [
      {
        hoursAgo: 50,
        from: 'customer',
        text: 'Just saw your post. Is that the same green as the gown you’re making me?',
      },
      {
        hoursAgo: 49.6,
        from: 'designer',
        text: 'The very same bolt. It looks a shade deeper by evening light.',
      },
      {
        hoursAgo: 49.5,
        from: 'customer',
        text: 'Perfect. Could the hem just clear the floor? I plan to dance.',
      },
      {
        hoursAgo: 49,
        from: 'designer',
        text: 'Of course. I’ll set it 2 cm off the floor in your heels.',
      },
      { hoursAgo: 1.1, from: 'designer', image: 'dresses-emerald-gown-detail', isUnread: true },
      {
        hoursAgo: 1,
        from: 'designer',
        text: 'Here’s the bodice on the stand. Are you happy with this neckline?',
        isUnread: true,
      },
    ],
  },
  {
    customer: 'customer',
    designer: 'folake',
    originPost: 'traditional-adire-gown',
    messages: [
      {
        hoursAgo: 4.5,
        from: 'customer',
        text: 'I ordered this gown today! Will the dye rub off on a white bag?',
      },
      {
        hoursAgo: 4,
        from: 'designer',
        text: 'Thank you! We rinse until the water runs clear, but wash it once before you wear it with white.',
      },
      {
        hoursAgo: 3.9,
        from: 'designer',
        text: 'This is the cloth we have set aside for you.',
        image: 'traditional-adire-gown-detail',
      },
      { hoursAgo: 3.5, from: 'customer', text: 'It’s beautiful. Thank you, Folake.' },
    ],
  },
  {
    customer: 'customer',
    designer: 'ingrid',
    messages: [
      {
        hoursAgo: 72,
        from: 'customer',
        text: 'I’ve corrected the sleeve and the length on my coat. Sorry for the trouble!',
      },
      {
        hoursAgo: 70,
        from: 'designer',
        text: 'No trouble, nothing is cut yet. I have the new numbers.',
      },
    ],
  },
  {
    customer: 'noor',
    designer: 'designer',
    originPost: 'dresses-emerald-gown',
    messages: [
      { hoursAgo: 6, from: 'customer', text: 'Is the velvet too warm for an indoor party?' },
      {
        hoursAgo: 5.5,
        from: 'designer',
        text: 'Not at all. It’s a light silk velvet, and the gown is sleeveless.',
      },
      {
        hoursAgo: 3.4,
        from: 'customer',
        text: 'Ordered! It’s my first time measuring myself, so tell me if anything looks odd.',
        isUnread: true,
      },
    ],
  },
  {
    customer: 'sofia',
    designer: 'designer',
    messages: [
      {
        hoursAgo: 27,
        from: 'customer',
        text: 'Any news on the gold dress? No rush, I’m just excited.',
      },
      {
        hoursAgo: 26,
        from: 'designer',
        text: 'Hemming it now. I’m sorry for the wait!',
        image: 'dresses-gold-slip',
      },
      {
        hoursAgo: 9,
        from: 'customer',
        text: 'Oh, that colour. Worth waiting for.',
        isUnread: true,
      },
    ],
  },
  {
    customer: 'mei',
    designer: 'designer',
    originPost: 'dresses-ivory-gown',
    messages: [
      {
        hoursAgo: 101,
        from: 'customer',
        text: 'Can the chapel train be pinned up for the reception?',
      },
      {
        hoursAgo: 99,
        from: 'designer',
        text: 'Yes. I sew in three hidden buttons so that it bustles in a minute.',
      },
    ],
  },
];
