// Formats a zod schema of the contract in a notation close to TypeScript's.
import * as contract from '@toile/contract';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The reference defines each of these once, and names it elsewhere. */
export const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  Category: contract.categorySchema,
  Channel: contract.channelSchema,
  ChannelDetail: contract.channelDetailSchema,
  Checkout: contract.checkoutSchema,
  Client: contract.clientSchema,
  Image: contract.imageSchema,
  MeasurementKey: contract.measurementKeySchema,
  MeasurementSet: contract.measurementSetSchema,
  MeasurementSnapshot: contract.measurementSnapshotSchema,
  Message: contract.messageSchema,
  Order: contract.orderSchema,
  OrderStatus: contract.orderStatusSchema,
  Post: contract.postSchema,
  ProblemReport: contract.problemReportSchema,
  Product: contract.productSchema,
  ProductDetail: contract.productDetailSchema,
  ProductSnapshot: contract.productSnapshotSchema,
  ProductSummary: contract.productSummarySchema,
  Review: contract.reviewSchema,
  Role: contract.roleSchema,
  Store: contract.storeSchema,
  StoreSummary: contract.storeSummarySchema,
  Ticket: contract.ticketSchema,
  User: contract.userSchema,
  UserSummary: contract.userSummarySchema,
  Variant: contract.variantSchema,
  Withdrawal: contract.withdrawalSchema,
};

const names = z.registry<{ title: string }>();
for (const [title, schema] of Object.entries(NAMED_SCHEMAS)) names.add(schema, { title });
names.add(contract.idSchema, { title: 'Id' });
names.add(contract.mediaUrlSchema, { title: 'MediaUrl' });
names.add(contract.timestampSchema, { title: 'Timestamp' });

function formatRange(minimum: number | undefined, maximum: number | undefined): string {
  const [start, end] = [minimum, maximum].map((bound) =>
    bound === undefined || Math.abs(bound) === Number.MAX_SAFE_INTEGER ? '' : bound,
  );
  return start === '' && end === '' ? '' : `(${start}..${end})`;
}

function formatObject({ properties, required = [], ...schema }: JsonSchema): string {
  if (!properties) {
    const keyType = formatType(schema.propertyNames as JsonSchema);
    return `{ [${keyType}]?: ${formatType(schema.additionalProperties as JsonSchema)} }`;
  }
  const { items, nextCursor } = properties as Record<string, JsonSchema>;
  if (items && nextCursor) return `Page<${formatType(items.items as JsonSchema)}>`;

  const fields = Object.entries(properties as Record<string, JsonSchema>).map(([name, field]) => {
    const defaultText = 'default' in field ? ` = ${JSON.stringify(field.default)}` : '';
    return `${name}${required.includes(name) ? '' : '?'}: ${formatType(field)}${defaultText}`;
  });
  return `{ ${fields.join(', ')} }`;
}

function formatType(schema: JsonSchema): string {
  if (schema.title) return schema.title;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.map(formatType).join(' | ');
  const values = schema.enum ?? ('const' in schema && [schema.const]);
  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');

  switch (schema.type) {
    case 'object':
      return formatObject(schema);
    case 'array':
      return `[${formatType(schema.items as JsonSchema)}]${formatRange(schema.minItems, schema.maxItems)}`;
    case 'string':
      if (schema.format) return schema.format;
      if (schema.pattern) return `/${schema.pattern}/`;
      return `string${formatRange(schema.minLength, schema.maxLength)}`;
    default:
      return `${[schema.type].flat().join(' | ')}${formatRange(schema.minimum, schema.maximum)}`;
  }
}

function convertSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema, { io: 'input', metadata: names });
}

export function formatSchema(schema: z.ZodType): string {
  return formatType(convertSchema(schema));
}

/** Like `formatSchema`, but expands a named schema instead of returning its name. */
export function formatDefinition(schema: z.ZodType): string {
  return formatType({ ...convertSchema(schema), title: undefined });
}
