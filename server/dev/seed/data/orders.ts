import type { MeasurementValues, Role } from '@toile/contract';

import { AMARA_SET, type CustomerKey } from './customers.ts';

export type OrderEventSeed = { daysAgo: number } & (
  | { type: 'progress'; text: string; images: string[] }
  | { type: 'correction'; values: MeasurementValues }
  | { type: 'cancellation'; role: Role }
  | { type: 'receipt' }
  | { type: 'fit_report'; text: string; images: string[]; answer: string }
);

export interface OrderSeed {
  customer: CustomerKey;
  product: string;
  /** The default is the product's first variant. */
  variantName?: string;
  notes?: string;
  neededInDays?: number;
  /** How many days ago the order became paid, confirmed, in progress, and so on. */
  statusDaysAgo: [number, ...number[]];
  events?: OrderEventSeed[];
}

/** The product whose payment by customer@example.com is declined after a delay. */
export const DECLINED_PRODUCT = 'outerwear-red-coat';

const AMARA_ORDERS: OrderSeed[] = [
  {
    customer: 'customer',
    product: 'traditional-adire-gown',
    notes: 'For my cousin’s wedding in Lagos.',
    neededInDays: 45,
    statusDaysAgo: [0.3],
  },
  {
    customer: 'customer',
    product: 'outerwear-camel-coat',
    variantName: 'Wool and cashmere',
    statusDaysAgo: [5, 4.5],
    events: [
      { type: 'correction', daysAgo: 3, values: { ...AMARA_SET.values, sleeve: 24, length: 44.5 } },
    ],
  },
  {
    customer: 'customer',
    product: 'dresses-emerald-gown',
    notes: 'I’ll wear it with a 5 cm heel.',
    neededInDays: 30,
    statusDaysAgo: [9, 8.6, 5],
    events: [
      {
        type: 'progress',
        daysAgo: 4,
        text: 'The crêpe is cut, and resting overnight before I sew.',
        images: [],
      },
      {
        type: 'progress',
        daysAgo: 0.2,
        text: 'The bodice is draped and the skirt is on. Hem next.',
        images: ['dresses-emerald-gown-detail', 'dresses-emerald-gown'],
      },
    ],
  },
  { customer: 'customer', product: 'traditional-teal-kaftan', statusDaysAgo: [13, 12.5, 9, 2.5] },
  { customer: 'customer', product: 'skirts-kente', statusDaysAgo: [19, 18, 15, 5, 3] },
  {
    customer: 'customer',
    product: 'skirts-sage-pleated',
    statusDaysAgo: [21, 20.5, 18, 12, 10],
    events: [
      {
        type: 'fit_report',
        daysAgo: 5,
        text: 'The pleats are beautiful, but the waistband is about an inch too loose and slips down.',
        images: ['skirts-sage-pleated-detail'],
        answer:
          'I’m sorry, Amara. Send it back with the label in the box and I’ll take it in this week, at no cost.',
      },
    ],
  },
  {
    customer: 'customer',
    product: 'shirts-white-poplin',
    statusDaysAgo: [34, 33.5, 32, 28, 27],
    events: [{ type: 'receipt', daysAgo: 22 }],
  },
  {
    customer: 'customer',
    product: 'shirts-blue-stripe',
    statusDaysAgo: [48],
    events: [{ type: 'cancellation', daysAgo: 47.8, role: 'customer' }],
  },
];

const MAISON_VERTE_ORDERS: OrderSeed[] = [
  {
    customer: 'noor',
    product: 'dresses-emerald-gown',
    variantName: 'Velvet',
    notes: 'It’s for my sister’s engagement party. Could the neckline sit a little higher?',
    neededInDays: 26,
    statusDaysAgo: [0.15],
  },
  {
    customer: 'mei',
    product: 'dresses-ivory-gown',
    variantName: 'Chapel train',
    notes: 'My shoes have a 7 cm heel.',
    neededInDays: 90,
    statusDaysAgo: [4, 3.5],
  },
  // Due tomorrow: the lead time is 14 days.
  { customer: 'priya', product: 'dresses-garnet-slip', statusDaysAgo: [13, 12.5, 8, 2.2] },
  // Two days late.
  {
    customer: 'sofia',
    product: 'dresses-gold-slip',
    statusDaysAgo: [16, 15, 7],
    events: [
      {
        type: 'progress',
        daysAgo: 3,
        text: 'The satin arrived late from the mill. It is cut now, and hanging before I hem it.',
        images: ['dresses-gold-slip-detail'],
      },
    ],
  },
  { customer: 'grace', product: 'dresses-black-slip', statusDaysAgo: [17, 16.5, 12, 5, 4] },
  // Completed by the designer, so the earnings are not released yet.
  { customer: 'zainab', product: 'dresses-emerald-gown', statusDaysAgo: [25, 24, 19, 7, 5, 0.4] },
  { customer: 'hannah', product: 'dresses-garnet-slip', statusDaysAgo: [22, 21, 17, 10, 9, 6] },
  {
    customer: 'hannah',
    product: 'dresses-ivory-gown',
    statusDaysAgo: [40],
    events: [{ type: 'cancellation', daysAgo: 39, role: 'designer' }],
  },
];

export const RECENT_ORDERS = [...AMARA_ORDERS, ...MAISON_VERTE_ORDERS];
