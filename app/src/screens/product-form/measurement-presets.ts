import type { Category, MeasurementKey } from '@toile/contract';

/** The measurements that a new product of each category asks for. */
const MEASUREMENT_PRESETS: Record<Category, MeasurementKey[]> = {
  dresses: ['chest', 'waist', 'hips', 'shoulder', 'length'],
  suits: ['chest', 'waist', 'hips', 'shoulder', 'sleeve', 'inseam', 'height'],
  traditional: ['chest', 'hips', 'shoulder', 'sleeve', 'length'],
  shirts: ['chest', 'shoulder', 'sleeve', 'neck'],
  skirts: ['waist', 'hips', 'length'],
  outerwear: ['chest', 'hips', 'shoulder', 'sleeve', 'length'],
  accessories: [],
  other: [],
};

export function getMeasurementPreset(category: Category | undefined): MeasurementKey[] {
  return category ? MEASUREMENT_PRESETS[category] : [];
}

export function isMeasurementPreset(
  keys: MeasurementKey[],
  category: Category | undefined,
): boolean {
  const preset = getMeasurementPreset(category);
  return keys.length === preset.length && preset.every((key) => keys.includes(key));
}
