import type { Category, MeasurementKey } from '@toile/contract';
import type { ReactElement } from 'react';

import { MeasurementDiagram } from './measurement-diagram';
import { getInstructions } from './measurement-instructions';
import { MEASUREMENT_LABELS } from './measurement-labels';
import { Button, Sheet, Text } from '../../ui';

const DIAGRAM_HEIGHT = 280;

interface InstructionSheetProps {
  measurementKey: MeasurementKey;
  category?: Category;
  isOpen: boolean;
  onClose: () => void;
}

export function InstructionSheet({
  measurementKey,
  category,
  ...sheetProps
}: InstructionSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title={MEASUREMENT_LABELS[measurementKey]}
      footer={<Button label="Done" variant="secondary" onPress={sheetProps.onClose} />}
    >
      <MeasurementDiagram
        measurementKey={measurementKey}
        category={category}
        height={DIAGRAM_HEIGHT}
      />
      <Text color="textSecondary">{getInstructions(measurementKey, category)}</Text>
    </Sheet>
  );
}
