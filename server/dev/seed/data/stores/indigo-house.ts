import { DRESS_KEYS, ROBE_KEYS, SHIRT_KEYS, type StoreSeed } from './store-seed.ts';

export const INDIGO_HOUSE: StoreSeed = {
  owner: 'folake',
  name: 'Indigo House',
  bio: "Adire dyed in our family's yard in Abeokuta and tailored in Lagos. Three generations at the vat, and no two lengths of cloth alike.",
  categories: ['traditional', 'shirts'],
  currency: 'NGN',
  deliveryArea: 'Nigeria, the UK and the US',
  banner: 'banner-adire',
  payoutAccountNumber: '0123456789',
  products: [
    {
      artwork: 'traditional-indigo-agbada',
      name: 'Indigo agbada',
      description:
        'A three-piece set of robe, buba and sokoto in deep indigo cotton, with gold diamonds embroidered on the chest panel.',
      priceMinor: 18_500_000,
      leadDays: 28,
      requiredMeasurementKeys: ROBE_KEYS,
      variants: [
        { name: 'Three pieces', extraPriceMinor: 0 },
        { name: 'With fila cap', extraPriceMinor: 1_500_000 },
      ],
    },
    {
      artwork: 'traditional-adire-gown',
      name: 'Adire maxi gown',
      description:
        'Starch-resist adire, dipped seven times and cut into a V-neck gown with a sweeping skirt. Wash it cold and alone the first time.',
      priceMinor: 9_500_000,
      leadDays: 18,
      requiredMeasurementKeys: DRESS_KEYS,
    },
    {
      artwork: 'shirts-adire',
      name: 'Adire shirt',
      description:
        'An easy long-sleeved shirt in hand-dyed cotton. We match the pattern across the front and finish it with shell buttons.',
      priceMinor: 4_500_000,
      leadDays: 10,
      requiredMeasurementKeys: SHIRT_KEYS,
    },
    {
      artwork: 'traditional-wine-agbada',
      name: 'Wine agbada',
      description:
        'For the groom, or his father. Wine damask with a wide sleeve that folds neatly onto the shoulder, and two days of embroidery.',
      priceMinor: 21_000_000,
      leadDays: 30,
      requiredMeasurementKeys: ROBE_KEYS,
    },
  ],
  posts: [
    {
      hoursAgo: 5,
      caption: 'Seven dips in the vat to reach this blue. Fresh off the line in Abeokuta.',
      products: ['traditional-adire-gown', 'shirts-adire'],
    },
    {
      hoursAgo: 75,
      caption: 'Agbada season. Order by the end of the month for an Easter wedding.',
      products: ['traditional-indigo-agbada', 'traditional-wine-agbada'],
    },
    {
      hoursAgo: 200,
      caption: 'Adire for a Tuesday. Soft from the first wear, and softer with every wash.',
      products: ['shirts-adire'],
    },
    {
      hoursAgo: 410,
      caption: 'Two days of embroidery on one chest panel. Swipe to see the stitches.',
      products: ['traditional-wine-agbada'],
    },
  ],
};
