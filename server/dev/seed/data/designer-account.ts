// The private records of designer@example.com.
import type { ClientFields } from '@toile/contract';

import type { MeasurementSetSeed } from './customers.ts';

export const ADDED_CLIENTS: (ClientFields & { daysAgo: number; sets: MeasurementSetSeed[] })[] = [
  {
    daysAgo: 6,
    name: 'Camille Durand',
    phone: '+1 917 555 0123',
    notes: 'Mother of the bride, June. Prefers a covered shoulder, and nothing in beige.',
    sets: [
      {
        label: 'First fitting',
        unit: 'cm',
        values: { chest: 98, waist: 82.5, hips: 106, shoulder: 40, length: 139 },
        customValues: [{ name: 'Upper arm', value: 31.5 }],
      },
    ],
  },
  {
    daysAgo: 45,
    name: 'Ruth Adler',
    phone: '+1 646 555 0148',
    notes:
      'Cellist: needs room across the back and a skirt wide enough to play in. Left shoulder sits half an inch lower.',
    sets: [
      {
        label: 'Concert gown',
        unit: 'in',
        values: { chest: 35.5, waist: 28.25, hips: 38.75, shoulder: 16, sleeve: 23.5, length: 58 },
      },
      { label: 'Over a corset', unit: 'in', values: { chest: 35, waist: 26.5, hips: 38.75 } },
    ],
  },
  {
    daysAgo: 2,
    name: 'Élodie Baptiste',
    phone: '+1 347 555 0177',
    notes: 'Referred by Ruth. Coming in to be measured next week.',
    sets: [],
  },
];

/** Oldest first. The payout of a rejected one goes to the test account that refuses payouts. */
export const WITHDRAWALS = [
  { daysAgo: 220, amountMinor: 120_000, isRejected: false },
  { daysAgo: 110, amountMinor: 250_000, isRejected: false },
  { daysAgo: 37, amountMinor: 180_000, isRejected: true },
  { daysAgo: 35, amountMinor: 180_000, isRejected: false },
];
