import { type MeasurementUnit, convertMeasurement, isMeasurementInRange } from './measurements.ts';
import { type ParseResult, normalizeTypedNumber } from './typed-number.ts';

export type MeasurementParseReason = 'empty' | 'invalid' | 'ambiguous' | 'out_of_range';

const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
/** Enough for sixteenths of an inch. */
const MAX_DECIMAL_COUNT = 4;
const CONVERTED_DECIMAL_COUNT = 2;

/** "½" or "¹⁄₁₆". */
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?[-+] ?))?(\d+) ?\/ ?(\d+)$/;
/** A number with an optional unit name, then optionally a second one, as in 5'7" or 1 m 72. */
const QUANTITIES_PATTERN =
  /^([\d ,./+-]+)(?:([^\d ,./+-]+)\.?[ -]*([\d ,./+-]*)([^\d ,./+-]*)\.?)?$/;

interface TypedUnit {
  namePattern: RegExp;
  baseUnit: MeasurementUnit;
  /** The number of `baseUnit` in one of this unit. */
  factor: number;
}

const TYPED_UNITS: TypedUnit[] = [
  { namePattern: /^(mm|millimet(er|re)s?)$/, baseUnit: 'cm', factor: 0.1 },
  { namePattern: /^(cms?|centimet(er|re)s?|سم|см)$/, baseUnit: 'cm', factor: 1 },
  { namePattern: /^(m|met(er|re)s?)$/, baseUnit: 'cm', factor: 100 },
  { namePattern: /^("|ins?|inch(es)?)$/, baseUnit: 'in', factor: 1 },
  { namePattern: /^('|ft|foot|feet)$/, baseUnit: 'in', factor: 12 },
];

function findTypedUnit(name: string): TypedUnit | undefined {
  return TYPED_UNITS.find(({ namePattern }) => namePattern.test(name));
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function parseNumber(text: string): ParseResult<MeasurementParseReason> {
  if (DECIMAL_PATTERN.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  const match = FRACTION_PATTERN.exec(text);
  if (!match) return { ok: false, reason: 'invalid' };
  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  if (!Number.isFinite(fraction)) return { ok: false, reason: 'invalid' };
  // "341/2" is "34 1/2" without its space, and "34/36" is a pair of sizes.
  if (fraction >= 1 || Number(denominator) > 32) return { ok: false, reason: 'ambiguous' };
  return { ok: true, value: Number(whole) + fraction };
}

/** Parses `amountText` of `typedUnit` and an optional remainder, as a number of its base unit. */
function parseQuantity(
  amountText: string,
  { baseUnit, factor }: TypedUnit,
  remainderText: string,
  remainderUnitName: string,
): ParseResult<MeasurementParseReason> {
  const amount = parseNumber(amountText);
  if (!amount.ok) return amount;
  // "5.7 ft" is a common way to write 5 ft 7 in.
  const isDecimalFeet = baseUnit === 'in' && factor > 1 && /[.,]\d/.test(amountText);
  if (isDecimalFeet) return { ok: false, reason: 'ambiguous' };
  if (!remainderText && !remainderUnitName) return { ok: true, value: amount.value * factor };

  const remainder = parseNumber(remainderText);
  if (!remainder.ok) return remainder;
  const isValidRemainder =
    factor > 1 &&
    Number.isInteger(amount.value) &&
    remainder.value < factor &&
    findTypedUnit(remainderUnitName || baseUnit) === findTypedUnit(baseUnit);
  if (!isValidRemainder) return { ok: false, reason: 'invalid' };
  // "1m7" is either 107 cm or 170 cm.
  const isSingleDigitAfterMetres = baseUnit === 'cm' && remainderText.length === 1;
  if (isSingleDigitAfterMetres && !remainderUnitName) return { ok: false, reason: 'ambiguous' };
  return { ok: true, value: amount.value * factor + remainder.value };
}

/** Parses a typed length into a number of `unit`. Text that names another unit is converted. */
export function parseMeasurement(
  text: string,
  unit: MeasurementUnit,
): ParseResult<MeasurementParseReason> {
  const normalizedText = normalizeTypedNumber(
    text
      .replace(FRACTION_GLYPH_PATTERN, (glyph) => ` ${glyph.normalize('NFKC')}`)
      .replace(/[⁄∕]/g, '/'),
  );
  if (normalizedText === '') return { ok: false, reason: 'empty' };

  const [, amountText = '', unitName = unit, remainderText = '', remainderUnitName = ''] =
    QUANTITIES_PATTERN.exec(normalizedText) ?? [];
  const typedUnit = findTypedUnit(unitName);
  if (!typedUnit) return { ok: false, reason: 'invalid' };
  const quantity = parseQuantity(
    amountText.trim(),
    typedUnit,
    remainderText.trim(),
    remainderUnitName,
  );
  if (!quantity.ok) return quantity;

  const value = roundToDecimals(
    convertMeasurement(quantity.value, typedUnit.baseUnit, unit),
    typedUnit.baseUnit === unit ? MAX_DECIMAL_COUNT : CONVERTED_DECIMAL_COUNT,
  );
  return isMeasurementInRange(value, unit)
    ? { ok: true, value }
    : { ok: false, reason: 'out_of_range' };
}

/** Formats a value without its unit: "29 ½" for eighths of an inch, otherwise "74.9". */
export function formatMeasurement(value: number, unit: MeasurementUnit): string {
  const whole = Math.floor(value);
  const glyph = unit === 'in' ? EIGHTH_GLYPHS[(value - whole) * 8] : undefined;
  if (!glyph) return String(roundToDecimals(value, MAX_DECIMAL_COUNT));
  return whole === 0 ? glyph : `${whole} ${glyph}`;
}
