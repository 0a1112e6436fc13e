import { COAT_KEYS, type StoreSeed } from './store-seed.ts';

export const HALDEN_ROE: StoreSeed = {
  owner: 'ingrid',
  name: 'Halden & Roe',
  bio: 'Coats and workwear from Antwerp, made to last twenty winters. We cut one piece at a time and repair anything we have made.',
  categories: ['outerwear', 'accessories', 'other'],
  currency: 'EUR',
  deliveryArea: 'Europe and North America',
  banner: 'banner-check',
  payoutAccountNumber: 'BE68539007547034',
  products: [
    {
      artwork: 'outerwear-camel-coat',
      name: 'Camel wrap coat',
      description:
        'A long belted coat in double-faced wool, with notch lapels and deep pockets. Cut with room for a jacket underneath.',
      priceMinor: 69_000,
      leadDays: 30,
      requiredMeasurementKeys: COAT_KEYS,
      variants: [
        { name: 'Wool', extraPriceMinor: 0 },
        { name: 'Wool and cashmere', extraPriceMinor: 15_000 },
      ],
    },
    {
      artwork: 'outerwear-red-coat',
      name: 'Scarlet belted coat',
      description:
        'Dense melton that turns wind and light rain, in a red you can find in any cloakroom. Lined in cupro.',
      priceMinor: 64_000,
      leadDays: 28,
      requiredMeasurementKeys: COAT_KEYS,
    },
    {
      artwork: 'accessories-canvas-tote',
      name: 'Canvas and leather tote',
      description:
        'Heavy undyed canvas on a vegetable-tanned base, with riveted handles and one inside pocket.',
      priceMinor: 14_000,
      leadDays: 6,
    },
    {
      artwork: 'outerwear-check-coat',
      name: 'Check overcoat',
      description:
        'Soft lambswool tweed in a grey and rust check, with a tie belt and a deep back vent for cycling.',
      priceMinor: 72_000,
      leadDays: 32,
      requiredMeasurementKeys: COAT_KEYS,
    },
    {
      artwork: 'other-denim-apron',
      name: 'Denim work apron',
      description:
        'Selvedge denim with leather straps and a wide front pocket, cut to end just below your knee.',
      priceMinor: 9_500,
      leadDays: 7,
      requiredMeasurementKeys: ['waist', 'height'],
    },
  ],
  posts: [
    {
      hoursAgo: 42,
      caption: 'The camel coat, with sleeves that end where your arms do.',
      products: ['outerwear-camel-coat', 'accessories-canvas-tote'],
    },
    {
      hoursAgo: 135,
      caption: 'A cure for grey mornings.',
      products: ['outerwear-red-coat'],
    },
    {
      hoursAgo: 310,
      caption: 'We made these aprons for our own bench. Then the bakery next door asked for six.',
      products: ['other-denim-apron'],
    },
    {
      hoursAgo: 450,
      caption: 'Lambswool tweed, with a vent deep enough for a bicycle.',
      products: ['outerwear-check-coat'],
    },
    {
      hoursAgo: 740,
      caption: 'Undyed canvas, honest leather and ten copper rivets.',
      products: ['accessories-canvas-tote'],
    },
  ],
};
