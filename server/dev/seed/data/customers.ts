import type { CustomMeasurement, MeasurementUnit, MeasurementValues } from '@toile/contract';

import type { AccountKey } from './accounts.ts';

export interface MeasurementSetSeed {
  label: string;
  unit: MeasurementUnit;
  values: MeasurementValues;
  customValues?: CustomMeasurement[];
}

interface CustomerSeed {
  address: string;
  /** Newest first. Orders use the first. */
  sets: [MeasurementSetSeed, ...MeasurementSetSeed[]];
}

function buildCustomer(address: string, chest: number, waist: number, hips: number): CustomerSeed {
  const values = {
    chest,
    waist,
    hips,
    shoulder: 41,
    sleeve: 60,
    inseam: 78,
    length: 144,
    neck: 36,
    height: 170,
  };
  return { address, sets: [{ label: 'My measurements', unit: 'cm', values }] };
}

export const AMARA_SET: MeasurementSetSeed = {
  label: 'Me, January',
  unit: 'in',
  values: {
    chest: 36.25,
    waist: 29.125,
    hips: 39.5,
    shoulder: 15.75,
    sleeve: 23.375,
    inseam: 30.5,
    length: 57.625,
    neck: 13.5,
    height: 67,
  },
};

export const CUSTOMERS = {
  customer: {
    address: 'Amara Obi, +1 503 555 0142\n14 Alder Street, Portland, OR 97204',
    sets: [
      AMARA_SET,
      {
        label: 'Mum',
        unit: 'cm',
        values: { chest: 102, waist: 88.5, hips: 110 },
        customValues: [{ name: 'Upper arm', value: 33 }],
      },
    ],
  },
  priya: buildCustomer(
    'Priya Nair, +1 415 555 0117\n820 Dolores Street, San Francisco, CA 94110',
    88,
    70,
    96,
  ),
  sofia: buildCustomer(
    'Sofía Reyes, +1 512 555 0163\n1105 Garden Street, Austin, TX 78702',
    96,
    79,
    105,
  ),
  hannah: buildCustomer(
    'Hannah Brandt, +1 312 555 0128\n47 Maple Court, Chicago, IL 60614',
    91,
    74,
    99,
  ),
  mei: buildCustomer(
    'Mei Tanaka, +1 604 555 0190\n230 Cedar Crescent, Vancouver, BC V6J 2R1',
    83,
    66,
    90,
  ),
  zainab: buildCustomer(
    'Zainab Bello, +1 404 555 0155\n66 Juniper Lane, Atlanta, GA 30308',
    104,
    87,
    114,
  ),
  grace: buildCustomer(
    'Grace Whitfield, +1 617 555 0134\n9 Linden Place, Boston, MA 02130',
    99,
    84,
    107,
  ),
  daniel: buildCustomer(
    'Daniel Okafor, +1 718 555 0171\n310 Macon Street, Brooklyn, NY 11216',
    104,
    89,
    103,
  ),
  ingrid: buildCustomer(
    'Ingrid Halden, +1 416 555 0109\n52 Birch Avenue, Toronto, ON M4V 1C8',
    90,
    73,
    98,
  ),
  // The waist is in inches by mistake, so the designer sees a warning on the order.
  noor: buildCustomer(
    'Noor Haddad, +1 313 555 0186\n1500 Orchard Road, Dearborn, MI 48126',
    92,
    29,
    100,
  ),
} satisfies Partial<Record<AccountKey, CustomerSeed>>;

export type CustomerKey = keyof typeof CUSTOMERS;
