import type { Category, MeasurementKey } from '@toile/contract';

const INSTRUCTIONS: Record<MeasurementKey, string> = {
  chest: 'Measure round the fullest part, under your arms. Keep the tape level across your back.',
  waist: 'Bend to one side and measure where you crease. Keep the tape level and breathe out.',
  hips: 'Stand with your feet together. Measure round the fullest part of your hips and seat.',
  shoulder:
    'Measure across your back, from the tip of one shoulder to the other. It is easier with help.',
  sleeve: 'Let your arm hang, slightly bent. Measure from the tip of your shoulder to your wrist.',
  inseam: 'Stand straight, without shoes. Measure down the inside leg, from the top to the ankle.',
  length:
    'Measure from the top of your shoulder, beside your neck, down to where the hem should be.',
  neck: 'Measure round the base of your neck, where a collar sits. Keep a finger under the tape.',
  height: 'Stand against a wall, without shoes. Measure from the floor to the top of your head.',
};

const LENGTH_INSTRUCTIONS: Partial<Record<Category, string>> = {
  dresses:
    'Measure from the top of your shoulder down to the hem, in the shoes you will wear with the dress.',
  suits:
    'Measure from the top of your shoulder down to where the jacket should end, usually at your knuckles.',
  traditional:
    'Measure from the top of your shoulder down to the hem. A full-length piece ends at the ankle.',
  shirts:
    'Measure from the top of your shoulder down to the hem. Go below your hips if you will tuck it in.',
  skirts:
    'Measure from the top of your shoulder, not your waist, down to where the skirt should end.',
  outerwear:
    'Measure from the top of your shoulder down to where the coat should end, over what you will wear under it.',
};

/** `category` matters only for `length`, which depends on the garment. */
export function getInstructions(key: MeasurementKey, category: Category = 'other'): string {
  return (key === 'length' ? LENGTH_INSTRUCTIONS[category] : undefined) ?? INSTRUCTIONS[key];
}
