import { LIMITS, createNameSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { MEASUREMENT_LABELS } from './measurement-labels';
import { Button, Sheet } from '../../ui';
import { FormTextField } from '../forms/form-text-field';
import { useAppForm } from '../forms/use-app-form';

interface CustomMeasurementSheetProps {
  customNames: string[];
  isOpen: boolean;
  onAdd: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a new custom measurement. */
export function CustomMeasurementSheet({
  customNames,
  isOpen,
  onAdd,
  onClose,
}: CustomMeasurementSheetProps): ReactElement {
  const usedNames = [...Object.values(MEASUREMENT_LABELS), ...customNames];
  const { control, handleSubmit, reset } = useAppForm({
    schema: z.object({
      name: createNameSchema(1, LIMITS.customMeasurementNameLength).refine(
        (name) => !usedNames.some((usedName) => usedName.toLowerCase() === name.toLowerCase()),
        'This set already has that measurement',
      ),
    }),
    defaultValues: { name: '' },
    messages: { name: 'Name the measurement' },
  });
  const submitName = handleSubmit(({ name }) => {
    onAdd(name);
    onClose();
    reset();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add a measurement"
      footer={<Button label="Add" onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="What it measures"
        placeholder="Thigh or wrist"
        lengthLimit={LIMITS.customMeasurementNameLength}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
