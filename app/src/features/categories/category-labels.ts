import { CATEGORIES, type Category } from '@toile/contract';

export const CATEGORY_LABELS: Record<Category, string> = {
  dresses: 'Dresses',
  suits: 'Suits',
  traditional: 'Traditional',
  shirts: 'Shirts',
  skirts: 'Skirts',
  outerwear: 'Outerwear',
  accessories: 'Accessories',
  other: 'Other',
};

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
