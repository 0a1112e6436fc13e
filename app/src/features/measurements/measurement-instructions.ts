import type { Category, MeasurementKey } from '@toile/contract';

// Customers measure themselves and designers measure clients, so no text says "you" or "your".
const INSTRUCTIONS: Record<MeasurementKey, string> = {
  chest: 'Measure round the fullest part, under the arms. Keep the tape level across the back.',
  waist:
    'Measure where the body creases when it bends to one side. Keep the tape level, not tight.',
  hips: 'With the feet together, measure round the fullest part of the hips and seat.',
  shoulder:
    'Measure across the back, from the tip of one shoulder to the other. It is easier with two people.',
  sleeve: 'With the arm slightly bent, measure from the tip of the shoulder to the wrist.',
  inseam: 'With the leg straight and no shoes, measure down the inside, from the top to the ankle.',
  length: 'Measure from the top of the shoulder, beside the neck, down to where the hem should be.',
  neck: 'Measure round the base of the neck, where a collar sits. Keep a finger under the tape.',
  height: 'With the back to a wall and no shoes, measure from the floor to the top of the head.',
};

const LENGTH_INSTRUCTIONS: Partial<Record<Category, string>> = {
  dresses:
    'Measure from the top of the shoulder down to the hem, in the shoes that go with the dress.',
  suits:
    'Measure from the top of the shoulder down to where the jacket should end, usually at the knuckles.',
  traditional:
    'Measure from the top of the shoulder down to the hem. A full-length piece ends at the ankle.',
  shirts:
    'Measure from the top of the shoulder down to the hem. Go below the hips for a shirt that tucks in.',
  skirts:
    'Measure from the top of the shoulder, not the waist, down to where the skirt should end.',
  outerwear:
    'Measure from the top of the shoulder down to where the coat should end, over the layers worn under it.',
};

/** `category` matters only for `length`, which depends on the garment. */
export function getInstructions(key: MeasurementKey, category: Category = 'other'): string {
  return (key === 'length' ? LENGTH_INSTRUCTIONS[category] : undefined) ?? INSTRUCTIONS[key];
}
