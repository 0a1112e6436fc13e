import type { Category } from '@toile/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { getMeasurementPreset, isMeasurementPreset } from './measurement-presets';
import type { ProductFormControl } from './product-form-schema';
import { CATEGORY_OPTIONS } from '../../features/categories/category-labels';
import { toggleValue } from '../../features/forms/form-choice-field';
import { MEASUREMENT_OPTIONS } from '../../features/measurements/measurement-labels';
import { ChoiceChips, Field } from '../../ui';

/** The category and the required measurements, which follow it until the designer edits them. */
export function CategoryFields({ control }: { control: ProductFormControl }): ReactElement {
  const {
    field: { ref, value: category, onChange: onCategoryChange },
    fieldState,
  } = useController({ control, name: 'category' });
  const { field: keysField } = useController({ control, name: 'requiredMeasurementKeys' });

  function changeCategory(newCategory: Category): void {
    if (isMeasurementPreset(keysField.value, category)) {
      keysField.onChange(getMeasurementPreset(newCategory));
    }
    onCategoryChange(newCategory);
  }

  return (
    <>
      <Field ref={ref} label="Category" error={fieldState.error?.message}>
        <ChoiceChips options={CATEGORY_OPTIONS} selection={category} onPress={changeCategory} />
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
