import { DRESS_KEYS, SKIRT_KEYS, type StoreSeed } from './store-seed.ts';

export const OSU_ATELIER: StoreSeed = {
  owner: 'efua',
  name: 'Osu Atelier',
  bio: 'Wax print and handwoven kente, made up in Accra for weddings, graduations and ordinary days that deserve better. Our offcuts become bags.',
  categories: ['traditional', 'skirts', 'accessories'],
  currency: 'GHS',
  deliveryArea: 'Ghana, Europe and North America',
  banner: 'banner-wax-print',
  payoutAccountNumber: '1441000123456',
  products: [
    {
      artwork: 'traditional-wax-print-gown',
      name: 'Wax print ball gown',
      description:
        'Six yards of marigold wax print, with the medallions centred on the bodice and a full lined skirt.',
      priceMinor: 240_000,
      leadDays: 21,
      requiredMeasurementKeys: DRESS_KEYS,
    },
    {
      artwork: 'skirts-kente',
      name: 'Kente A-line skirt',
      description:
        'Strips woven in Bonwire and joined by hand into a skirt that holds its shape. Lined in soft cotton.',
      priceMinor: 165_000,
      leadDays: 18,
      requiredMeasurementKeys: SKIRT_KEYS,
    },
    {
      artwork: 'accessories-wax-print-tote',
      name: 'Wax print tote',
      description:
        'Cut from our gown offcuts and backed with canvas, with a leather base and handles. Takes a 14-inch laptop.',
      priceMinor: 52_000,
      leadDays: 5,
    },
    {
      artwork: 'accessories-kente-stole',
      name: 'Kente stole',
      description:
        'Woven to suit your height in gold, green and red. Add a name or a year and we will weave it into one end.',
      priceMinor: 45_000,
      leadDays: 10,
      requiredMeasurementKeys: ['height'],
      variants: [
        { name: 'Plain', extraPriceMinor: 0 },
        { name: 'With woven name', extraPriceMinor: 12_000 },
      ],
    },
  ],
  posts: [
    {
      hoursAgo: 30,
      caption: 'Marigold, indigo and six full yards. Not a gown for standing at the back.',
      products: ['traditional-wax-print-gown', 'accessories-wax-print-tote'],
    },
    {
      hoursAgo: 175,
      caption: 'Graduating this year? We can weave your name into the stole.',
      products: ['accessories-kente-stole'],
    },
    {
      hoursAgo: 370,
      caption: 'Four days on the loom in Bonwire before it ever meets our scissors.',
      products: ['skirts-kente', 'accessories-kente-stole'],
    },
    {
      hoursAgo: 660,
      caption: "Nothing goes to waste here. This week's offcuts, next week's totes.",
      products: ['accessories-wax-print-tote'],
    },
  ],
};
