import { SHIRT_KEYS, SUIT_KEYS, type StoreSeed } from './store-seed.ts';

export const NORTHFIELD_TAILORS: StoreSeed = {
  owner: 'thomas',
  name: 'Northfield Tailors',
  bio: 'Suits and shirts cut in Leeds since 1987, from cloth woven within thirty miles of the shop. We keep your pattern, so the second suit is easier than the first.',
  categories: ['suits', 'shirts', 'other'],
  currency: 'GBP',
  deliveryArea: 'United Kingdom, Europe and the US',
  banner: 'banner-pinstripe',
  payoutAccountNumber: '31926819',
  products: [
    {
      artwork: 'suits-navy-pinstripe',
      name: 'Navy pinstripe suit',
      description:
        'A two-button suit in 11 oz Huddersfield worsted, with a half-canvassed chest, notch lapels and flat-front trousers.',
      priceMinor: 78_000,
      leadDays: 35,
      requiredMeasurementKeys: SUIT_KEYS,
      variants: [
        { name: 'Two pieces', extraPriceMinor: 0 },
        { name: 'With second trousers', extraPriceMinor: 16_000 },
      ],
    },
    {
      artwork: 'suits-forest-wool',
      name: 'Forest wool suit',
      description:
        'Deep green flannel with a soft shoulder and horn buttons. Quiet in the office, and striking by candlelight.',
      priceMinor: 82_000,
      leadDays: 35,
      requiredMeasurementKeys: SUIT_KEYS,
    },
    {
      artwork: 'shirts-blue-stripe',
      name: 'Blue stripe shirt',
      description:
        'Two-fold cotton in a fine Bengal stripe, with a point collar, a chest pocket and a tail long enough to stay tucked in.',
      priceMinor: 11_000,
      leadDays: 12,
      requiredMeasurementKeys: SHIRT_KEYS,
      variants: [
        { name: 'Button cuff', extraPriceMinor: 0 },
        { name: 'Double cuff', extraPriceMinor: 1_000 },
      ],
    },
    {
      artwork: 'suits-sand-linen',
      name: 'Sand linen suit',
      description:
        'Irish linen, unlined through the back for hot days. It will crease, and it looks better for it.',
      priceMinor: 64_000,
      leadDays: 28,
      requiredMeasurementKeys: SUIT_KEYS,
    },
    {
      artwork: 'suits-grey-check',
      name: 'Grey check suit',
      description:
        'A Prince of Wales check with a rust overcheck, matched at every seam and pocket. Cut with a little more room in the chest.',
      priceMinor: 85_000,
      leadDays: 42,
      requiredMeasurementKeys: SUIT_KEYS,
    },
    {
      artwork: 'other-check-waistcoat',
      name: 'Check waistcoat',
      description:
        'Five buttons, two welt pockets and a satin back with a buckle. Wear it with the suit, or with jeans.',
      priceMinor: 19_000,
      leadDays: 18,
      requiredMeasurementKeys: ['chest', 'waist'],
    },
  ],
  posts: [
    {
      hoursAgo: 9,
      caption: 'Forest flannel, just in from the mill. For anyone who already owns a navy suit.',
      products: ['suits-forest-wool'],
    },
    {
      hoursAgo: 98,
      caption: 'The interview suit, and the shirt to go under it.',
      products: ['suits-navy-pinstripe', 'shirts-blue-stripe'],
    },
    {
      hoursAgo: 245,
      caption:
        'Matching a check takes an extra half metre and most of a morning. We think it shows.',
      products: ['suits-grey-check', 'other-check-waistcoat'],
    },
    {
      hoursAgo: 560,
      caption: 'Marrying somewhere warm? Order linen now and thank yourself in June.',
      products: ['suits-sand-linen'],
    },
  ],
};
