import type { MeasurementUnit } from '@toile/contract';
import type { ReactElement } from 'react';

import { type Option, SegmentedControl } from '../../ui';

const UNIT_OPTIONS: Option<MeasurementUnit>[] = [
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'in' },
];

interface UnitSwitchProps {
  value: MeasurementUnit;
  onChange: (unit: MeasurementUnit) => void;
}

export function UnitSwitch(props: UnitSwitchProps): ReactElement {
  return <SegmentedControl options={UNIT_OPTIONS} {...props} />;
}
