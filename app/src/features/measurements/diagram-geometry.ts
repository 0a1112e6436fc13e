import type { Category, MeasurementKey } from '@toile/contract';

/** The figure's right half, from the crown at y = 22 to the soles at y = 586, around x = 0. */
export const HALF_FIGURE_PATH =
  'M0 22C17 22 27 35 27 53C27 66 22 78 14 85C14 94 14 101 19 106C32 114 54 116 63 124C73 133 74 152 76 170C79 194 84 212 87 228C93 250 97 282 100 308C106 318 110 334 107 348C105 356 99 358 96 352C91 344 86 326 87 310C80 286 72 260 68 234C63 214 57 192 53 172C52 196 43 218 42 238C43 262 59 284 60 318C60 356 50 400 46 436C49 468 42 510 34 556C36 568 45 578 42 583C36 587 20 587 17 582C16 574 19 566 18 556C16 514 12 472 15 438C11 404 7 370 4 338C3 335 1 334 0 334';

/** The neckline, the centre line and the chest, waist and hip lines of a dress form. */
export const SEAM_PATH =
  'M-17 104Q0 121 17 104M0 113V334M-51 186Q0 198 51 186M-42 238Q0 249 42 238M-60 314Q0 328 60 314';
export const CHIN_PATH = 'M-14 85Q0 96 14 85';

type Point = readonly [x: number, y: number];

export interface DiagramGeometry {
  description: string;
  /** The visible vertical range, and the x at the centre of the view. */
  view: { top: number; bottom: number; centreX: number };
  tapePath: string;
  isTapeVertical: boolean;
  /** Omits the chin, so that the figure reads as seen from behind. */
  isBackView?: boolean;
  /** Dashed: the tape behind the body, or the levels that it measures between. */
  guidePath?: string;
  endPoints: readonly Point[];
}

const HEM_LEVELS: Partial<Record<Category, number>> = {
  dresses: 510,
  suits: 340,
  traditional: 550,
  shirts: 326,
  skirts: 470,
};
const KNEE_LEVEL = 436;

function createGirth(y: number, radius: number): Omit<DiagramGeometry, 'description' | 'view'> {
  const depth = radius * 0.17;
  return {
    tapePath: `M${-radius} ${y}Q0 ${y + depth * 2} ${radius} ${y}`,
    guidePath: `M${-radius} ${y}Q0 ${y - depth * 2} ${radius} ${y}`,
    isTapeVertical: false,
    endPoints: [],
  };
}

function createLength(hemY: number): DiagramGeometry {
  return {
    description: 'A tape running from the top of the shoulder, straight down the front to the hem',
    view: { top: 2, bottom: Math.min(606, hemY + 70), centreX: 0 },
    tapePath: `M27 110V${hemY}`,
    guidePath: `M-76 ${hemY}H76`,
    isTapeVertical: true,
    endPoints: [
      [27, 110],
      [27, hemY],
    ],
  };
}

const BODY_GEOMETRIES: Record<Exclude<MeasurementKey, 'length'>, DiagramGeometry> = {
  chest: {
    description: 'A tape level round the fullest part of the chest, under the arms',
    view: { top: 4, bottom: 296, centreX: 0 },
    ...createGirth(184, 53),
  },
  waist: {
    description: 'A tape level round the waist, between the ribs and the hips',
    view: { top: 96, bottom: 384, centreX: 0 },
    ...createGirth(237, 43.5),
  },
  hips: {
    description: 'A tape level round the fullest part of the hips',
    view: { top: 150, bottom: 464, centreX: 0 },
    ...createGirth(312, 61),
  },
  shoulder: {
    description: 'A tape across the upper back, from the tip of one shoulder to the other',
    view: { top: 4, bottom: 246, centreX: 0 },
    tapePath: 'M-63 125Q0 108 63 125',
    isBackView: true,
    isTapeVertical: false,
    endPoints: [
      [-63, 125],
      [63, 125],
    ],
  },
  sleeve: {
    description: 'A tape down the outside of the arm, from the tip of the shoulder to the wrist',
    view: { top: 4, bottom: 378, centreX: 24 },
    tapePath: 'M63 124C73 133 74 152 76 170C79 194 84 212 87 228C93 250 97 282 100 308',
    guidePath: 'M76 311L118 305',
    isTapeVertical: true,
    endPoints: [
      [63, 124],
      [100, 308],
    ],
  },
  inseam: {
    description: 'A tape down the inside of the leg, from the top to the ankle',
    view: { top: 264, bottom: 608, centreX: 0 },
    tapePath: 'M5 338C8 370 12 404 15 438C15 472 17 514 19 556',
    guidePath: 'M4 556H56',
    isTapeVertical: true,
    endPoints: [
      [5, 338],
      [19, 556],
    ],
  },
  neck: {
    description: 'A tape round the base of the neck',
    view: { top: 6, bottom: 216, centreX: 0 },
    ...createGirth(101, 17),
  },
  height: {
    description: 'A tape beside a standing figure, from the floor to the top of the head',
    view: { top: -8, bottom: 616, centreX: 14 },
    tapePath: 'M142 22V586',
    guidePath: 'M-30 22H142M-80 586H142',
    isTapeVertical: true,
    endPoints: [
      [142, 22],
      [142, 586],
    ],
  },
};

export function getDiagramGeometry(
  key: MeasurementKey,
  category: Category = 'other',
): DiagramGeometry {
  return key === 'length' ? createLength(HEM_LEVELS[category] ?? KNEE_LEVEL) : BODY_GEOMETRIES[key];
}
