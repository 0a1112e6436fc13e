import { LIMITS } from '@toile/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ProductFormControl } from './product-form-schema';
import { FormTextField } from '../../features/forms/form-text-field';
import { FormMoneyField } from '../../features/money/form-money-field';
import { Button, Card, Column, Field, IconButton, Row, Text, spacing } from '../../ui';

/** Scaled with the text. The two fields stack when they do not fit side by side. */
const MIN_NAME_WIDTH = 150;
const MIN_PRICE_WIDTH = 130;

interface VariantFieldsProps {
  control: ProductFormControl;
  currency: string;
}

export function VariantFields({ control, currency }: VariantFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'variants' });
  const { fontScale } = useWindowDimensions();
  return (
    <Field
      label="Fabrics or colours"
      isOptional
      counter={{ count: fields.length, limit: LIMITS.productVariantCount }}
    >
      <Column gap="md">
        <Text variant="caption" color="textSecondary">
          Customers choose one. Each can cost extra.
        </Text>
        {fields.map(({ id }, index) => (
          <Card key={id} style={styles.card}>
            <Row justify="space-between">
              <Text variant="overline" color="textSecondary">{`Option ${index + 1}`}</Text>
              <IconButton
                icon={X}
                label={`Remove option ${index + 1}`}
                color="textSecondary"
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            </Row>
            <Row gap="md" align="flex-start" isWrapping>
              <Column style={[styles.field, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
                <FormTextField
                  control={control}
                  name={`variants.${index}.name`}
                  label="Name"
                  aria-label={`Name of option ${index + 1}`}
                  autoComplete="off"
                  enterKeyHint="next"
                />
              </Column>
              <Column style={[styles.field, { flexBasis: MIN_PRICE_WIDTH * fontScale }]}>
                <FormMoneyField
                  control={control}
                  name={`variants.${index}.extraPriceMinor`}
                  label="Extra cost"
                  aria-label={`Extra cost of option ${index + 1}`}
                  placeholder="0"
                  currency={currency}
                />
              </Column>
            </Row>
          </Card>
        ))}
        {fields.length < LIMITS.productVariantCount && (
          <Button
            label="Add an option"
            variant="secondary"
            icon={Plus}
            isSmall
            onPress={() => append({ name: '', extraPriceMinor: '' })}
            style={styles.addButton}
          />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  removeButton: { marginRight: -spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
  addButton: { alignSelf: 'flex-start' },
});
