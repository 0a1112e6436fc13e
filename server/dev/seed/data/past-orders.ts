import type { ReviewFields } from '@toile/contract';

import type { CustomerKey } from './customers.ts';

/** An order whose customer confirmed receipt `daysAgo`, and wrote `review` the next day. */
export interface PastOrderSeed {
  daysAgo: number;
  customer: CustomerKey;
  product: string;
  review?: ReviewFields;
}

const MAISON_VERTE_ORDERS: PastOrderSeed[] = [
  {
    daysAgo: 18,
    customer: 'priya',
    product: 'dresses-emerald-gown',
    review: {
      rating: 5,
      text: 'The first dress I have not had to take to a tailor afterwards. Léa sent photos at every stage.',
    },
  },
  {
    daysAgo: 29,
    customer: 'grace',
    product: 'dresses-ivory-gown',
    review: {
      rating: 5,
      text: 'I was nervous about ordering a wedding dress without a fitting. It arrived early and needed nothing at all.',
    },
  },
  {
    daysAgo: 44,
    customer: 'sofia',
    product: 'dresses-garnet-slip',
    review: {
      rating: 4,
      text: 'Gorgeous silk and a lovely cut. The straps were a touch long, and she talked me through shortening them.',
    },
  },
  {
    daysAgo: 61,
    customer: 'customer',
    product: 'dresses-black-slip',
    review: {
      rating: 5,
      text: 'It hangs exactly as it does in the pictures. I have worn it to three weddings and a Tuesday.',
    },
  },
  {
    daysAgo: 70,
    customer: 'mei',
    product: 'dresses-emerald-gown',
    review: { rating: 5, text: 'Pockets!' },
  },
  {
    daysAgo: 92,
    customer: 'zainab',
    product: 'dresses-gold-slip',
    review: {
      rating: 5,
      text: 'Finally, a slip dress drafted for my hips and not scaled up from someone else’s.',
    },
  },
  {
    daysAgo: 105,
    customer: 'hannah',
    product: 'skirts-sage-pleated',
    review: {
      rating: 3,
      text: 'Well made, but greyer than it looked on my phone. Ask for a swatch first.',
    },
  },
  { daysAgo: 118, customer: 'priya', product: 'dresses-black-slip' },
  {
    daysAgo: 140,
    customer: 'ingrid',
    product: 'dresses-emerald-gown',
    review: { rating: 4, text: '' },
  },
  { daysAgo: 152, customer: 'sofia', product: 'dresses-emerald-gown' },
  { daysAgo: 175, customer: 'zainab', product: 'dresses-ivory-gown' },
  { daysAgo: 198, customer: 'grace', product: 'dresses-garnet-slip' },
  { daysAgo: 210, customer: 'mei', product: 'dresses-gold-slip' },
  { daysAgo: 232, customer: 'hannah', product: 'dresses-emerald-gown' },
  {
    daysAgo: 255,
    customer: 'daniel',
    product: 'skirts-sage-pleated',
    review: {
      rating: 2,
      text: 'A gift for my wife. The skirt is good, but the courier held it for a week and it missed her birthday.',
    },
  },
  { daysAgo: 268, customer: 'priya', product: 'dresses-gold-slip' },
  { daysAgo: 290, customer: 'sofia', product: 'dresses-black-slip' },
  { daysAgo: 315, customer: 'grace', product: 'dresses-emerald-gown' },
  { daysAgo: 338, customer: 'zainab', product: 'skirts-sage-pleated' },
  { daysAgo: 360, customer: 'mei', product: 'dresses-black-slip' },
];

/** Osu Atelier has none, so that one store shows the state without reviews. */
const OTHER_STORE_ORDERS: PastOrderSeed[] = [
  {
    daysAgo: 24,
    customer: 'daniel',
    product: 'traditional-indigo-agbada',
    review: { rating: 5, text: 'My father asked who made it before he said hello.' },
  },
  {
    daysAgo: 83,
    customer: 'zainab',
    product: 'traditional-adire-gown',
    review: { rating: 5, text: 'The blue is even deeper in daylight.' },
  },
  {
    daysAgo: 57,
    customer: 'daniel',
    product: 'suits-navy-pinstripe',
    review: {
      rating: 5,
      text: 'Thomas queried one of my measurements before cutting, and he was right.',
    },
  },
  {
    daysAgo: 131,
    customer: 'hannah',
    product: 'shirts-blue-stripe',
    review: { rating: 4, text: 'Excellent cotton. The collar softened after a few washes.' },
  },
  {
    daysAgo: 38,
    customer: 'priya',
    product: 'dresses-floral-gown',
    review: { rating: 5, text: 'You can see the hand of the printer in every flower.' },
  },
  {
    daysAgo: 49,
    customer: 'grace',
    product: 'outerwear-red-coat',
    review: { rating: 4, text: 'Warm enough for Boston in January. Heavier than I expected.' },
  },
];

export const PAST_ORDERS = [...MAISON_VERTE_ORDERS, ...OTHER_STORE_ORDERS];
