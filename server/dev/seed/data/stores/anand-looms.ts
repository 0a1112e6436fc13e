import { DRESS_KEYS, ROBE_KEYS, SHIRT_KEYS, SKIRT_KEYS, type StoreSeed } from './store-seed.ts';

export const ANAND_LOOMS: StoreSeed = {
  owner: 'meera',
  name: 'Anand Looms',
  bio: 'Handloom cotton and silk from twelve weaving families near Jaipur, block-printed and stitched to your size in our own workshop.',
  categories: ['traditional', 'dresses', 'shirts', 'skirts'],
  currency: 'INR',
  deliveryArea: 'India and worldwide',
  banner: 'banner-floral',
  payoutAccountNumber: '50100234567890',
  products: [
    {
      artwork: 'traditional-teal-kaftan',
      name: 'Teal silk kurta',
      description:
        'A long kurta in handwoven silk, with a band collar, a buttoned placket and a line of gold zari at the hem.',
      priceMinor: 890_000,
      leadDays: 16,
      requiredMeasurementKeys: ROBE_KEYS,
    },
    {
      artwork: 'dresses-floral-gown',
      name: 'Block-print garden gown',
      description:
        'Small red flowers printed by hand on cream cotton, three blocks to each bloom. A V neck, a fitted waist and a skirt made for turning.',
      priceMinor: 1_250_000,
      leadDays: 20,
      requiredMeasurementKeys: DRESS_KEYS,
    },
    {
      artwork: 'skirts-rust-pleated',
      name: 'Rust pleated skirt',
      description:
        'Fine knife pleats in a cotton-silk dyed with madder root. Fully lined, with a side zip.',
      priceMinor: 540_000,
      leadDays: 12,
      requiredMeasurementKeys: SKIRT_KEYS,
    },
    {
      artwork: 'traditional-white-kaftan',
      name: 'White khadi kurta',
      description:
        'Handspun khadi that stays cool at forty degrees, with a band collar, side pockets and a placket edged in gold thread.',
      priceMinor: 480_000,
      leadDays: 9,
      requiredMeasurementKeys: ROBE_KEYS,
      variants: [
        { name: 'Kurta only', extraPriceMinor: 0 },
        { name: 'With churidar', extraPriceMinor: 150_000 },
      ],
    },
    {
      artwork: 'shirts-white-poplin',
      name: 'White poplin shirt',
      description:
        'A plain white shirt that fits at the neck and the wrist at the same time. Crisp cotton poplin with mother-of-pearl buttons.',
      priceMinor: 360_000,
      leadDays: 7,
      requiredMeasurementKeys: SHIRT_KEYS,
    },
  ],
  posts: [
    {
      hoursAgo: 20,
      caption: 'Three wooden blocks, one steady hand and eleven metres of cotton.',
      products: ['dresses-floral-gown'],
    },
    {
      hoursAgo: 120,
      caption: 'Teal silk for the evening, white khadi for the morning after.',
      products: ['traditional-teal-kaftan', 'traditional-white-kaftan'],
    },
    {
      hoursAgo: 330,
      caption: 'This rust comes from madder root and nothing else. Best with a white shirt.',
      products: ['skirts-rust-pleated', 'shirts-white-poplin'],
    },
    {
      hoursAgo: 620,
      caption: 'From our cutting table to your door in about a week.',
      products: ['shirts-white-poplin'],
    },
  ],
};
