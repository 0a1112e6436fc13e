import {
  type MeasurementSet,
  type MeasurementUnit,
  type OrderFields,
  measurementUnitSchema,
  orderFieldsSchema,
} from '@toile/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useAppForm } from '../forms/use-app-form';
import {
  createMeasurementInput,
  findMeasurementError,
  parseMeasurementValue,
} from '../measurements/measurement-input';
import { convertToTapeValue } from '../measurements/tape-value';

/** `unit` is the one that the text was typed in, which outlasts a change of set. */
const lengthInputSchema = z.object({ text: z.string(), unit: measurementUnitSchema.optional() });
type LengthInput = z.infer<typeof lengthInputSchema>;

export interface OrderFormValues {
  address: string;
  notes?: string;
  requestedDeliveryDate: string | null;
  /** Null until it is edited; the field then shows the selected set's length. */
  garmentLength: LengthInput | null;
}

export type OrderDetails = Pick<
  OrderFields,
  'address' | 'notes' | 'requestedDeliveryDate' | 'measurementOverrides'
>;
export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderDetails>;

export function resolveLengthInput(
  input: LengthInput | null,
  set: MeasurementSet,
): { text: string; unit: MeasurementUnit } {
  const { text } = input ?? createMeasurementInput(set.values.length, set.unit);
  return { text, unit: input?.unit ?? set.unit };
}

/** In the set's unit. Undefined for empty or invalid text. */
export function parseLength(input: LengthInput | null, set: MeasurementSet): number | undefined {
  const { text, unit } = resolveLengthInput(input, set);
  const value = parseMeasurementValue(text, unit);
  return value && convertToTapeValue(value, unit, set.unit);
}

function createOrderFormSchema(
  lengthSet: MeasurementSet | undefined,
): z.ZodType<OrderDetails, OrderFormValues> {
  const garmentLength = lengthInputSchema.nullable().superRefine((input, context) => {
    if (!lengthSet) return;
    const { text, unit } = resolveLengthInput(input, lengthSet);
    const message = findMeasurementError(text, unit, 'Enter the length for this piece');
    if (message) context.addIssue({ code: 'custom', message });
  });
  return orderFieldsSchema
    .pick({ address: true, notes: true })
    .extend({ garmentLength, requestedDeliveryDate: z.string().nullable() })
    .transform((values) => ({
      address: values.address,
      notes: values.notes,
      requestedDeliveryDate: values.requestedDeliveryDate ?? undefined,
      measurementOverrides: lengthSet && { length: parseLength(values.garmentLength, lengthSet) },
    }));
}

/** `lengthSet` is the selected set if the product requires `length`, and otherwise undefined. */
export function useOrderForm(
  lengthSet: MeasurementSet | undefined,
  initialFields: OrderFields | undefined,
): OrderForm {
  const length = initialFields?.measurementOverrides?.length;
  return useAppForm({
    schema: createOrderFormSchema(lengthSet),
    defaultValues: {
      address: initialFields?.address ?? '',
      notes: initialFields?.notes ?? '',
      requestedDeliveryDate: initialFields?.requestedDeliveryDate ?? null,
      garmentLength: length === undefined ? null : { text: String(length) },
    },
    messages: { address: "Enter the recipient's name, address and phone number" },
  });
}
