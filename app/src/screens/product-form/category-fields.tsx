import type { Category } from '@toile/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { MEASUREMENT_PRESETS, isMeasurementPreset } from './measurement-presets';
import type { ProductFormControl } from './product-form-schema';
import { CATEGORY_OPTIONS } from '../../features/categories/category-labels';
import { toggleValue } from '../../features/forms/form-choice-field';
import { MEASUREMENT_OPTIONS } from '../../features/measurements/measurement-labels';
import { ChoiceChips, Field } from '../../ui';

/** The category and the required measurements, which follow it until the designer edits them. */
export function CategoryFields({ control }: { control: ProductFormControl }): ReactElement {
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: keysField } = useController({ control, name: 'requiredMeasurementKeys' });

  function changeCategory(category: Category): void {
    if (isMeasurementPreset(keysField.value, categoryField.value)) {
      keysField.onChange(MEASUREMENT_PRESETS[category]);
    }
    categoryField.onChange(category);
  }

  return (
    <>
      <Field label="Category">
        <ChoiceChips
          options={CATEGORY_OPTIONS}
          selection={categoryField.value}
          onPress={changeCategory}
        />
      </Field>
      <Field label="Measurements you need" hint="Customers give you these before they can order.">
        <ChoiceChips
          options={MEASUREMENT_OPTIONS}
          selection={keysField.value}
          onPress={(key) => keysField.onChange(toggleValue(keysField.value, key))}
        />
      </Field>
    </>
  );
}
