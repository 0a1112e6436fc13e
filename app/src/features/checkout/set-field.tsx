import { type MeasurementSet, type ProductDetail, findMeasurementWarnings } from '@toile/contract';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { type SetSelection, findMissingBodyKeys } from './use-set-selection';
import {
  Button,
  type ColorName,
  Column,
  Field,
  Notice,
  OptionCard,
  SelectField,
  Sheet,
} from '../../ui';
import { formatLongDate } from '../formatting/dates';
import { SectionFallback } from '../loading/section-fallback';
import { formatMeasurementNames } from '../measurements/measurement-labels';
import { useAppNavigation } from '../navigation/screen-params';

const LABEL = 'Measurements';
const FIELD_HEIGHT = 60;

function describeCompleteness(
  product: ProductDetail,
  set: MeasurementSet,
): { text: string; color: ColorName } {
  const requiredKeys = product.requiredMeasurementKeys;
  const missingKeys = findMissingBodyKeys(product, set);
  if (missingKeys.length > 0) {
    return { text: `Missing ${formatMeasurementNames(missingKeys)}`, color: 'warning' };
  }
  if (requiredKeys.length === 0) {
    return { text: `Updated ${formatLongDate(set.updatedAt)}`, color: 'textSecondary' };
  }
  if (requiredKeys.some((key) => set.values[key] === undefined)) {
    return { text: 'Needs only the length', color: 'textSecondary' };
  }
  const countText = requiredKeys.length > 2 ? `all ${requiredKeys.length}` : 'what';
  return { text: `Has ${countText} this piece needs`, color: 'success' };
}

/** Omits `length`, which the order sheet checks itself. */
function SetWarnings({ set }: { set: MeasurementSet }): ReactElement | null {
  const navigation = useAppNavigation();
  const snapshot = { ...set, values: { ...set.values, length: undefined } };
  const warnedKeys = findMeasurementWarnings(snapshot).map(({ key }) => key);
  if (warnedKeys.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`Check ${formatMeasurementNames(warnedKeys)}`}
      description="A number may have been entered wrongly. You can still order."
    >
      <Button
        label="Review this set"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('MeasurementForm', { setId: set.id })}
      />
    </Notice>
  );
}

interface SetFieldProps {
  product: ProductDetail;
  selection: SetSelection;
}

/** Picks the measurement set of an order, and leads to whatever is missing from it. */
export function SetField({ product, selection }: SetFieldProps): ReactElement {
  const { query, selectedSet, selectSet, addSet, completeSet } = selection;
  const [isPicking, setIsPicking] = useState(false);

  if (!query.data) {
    return (
      <Field label={LABEL}>
        <SectionFallback query={query} skeletonHeight={FIELD_HEIGHT} />
      </Field>
    );
  }
  if (!selectedSet) {
    const names = formatMeasurementNames(product.requiredMeasurementKeys) || 'what you can';
    return (
      <Field label={LABEL} hint={`We'll guide you through ${names}.`}>
        <Button label="Add measurements" icon={Ruler} variant="secondary" onPress={addSet} />
      </Field>
    );
  }

  const completeness = describeCompleteness(product, selectedSet);
  return (
    <Column gap="sm">
      <SelectField
        label={LABEL}
        icon={Ruler}
        value={selectedSet.label}
        placeholder="Choose a set"
        detail={completeness.text}
        detailColor={completeness.color}
        onPress={() => setIsPicking(true)}
      />
      {findMissingBodyKeys(product, selectedSet).length > 0 && (
        <Button
          label="Add what's missing"
          icon={Plus}
          variant="secondary"
          onPress={() => completeSet(selectedSet)}
        />
      )}
      <SetWarnings set={selectedSet} />
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Who is it for?"
        footer={
          <Button
            label="Add measurements"
            icon={Plus}
            variant="secondary"
            onPress={() => {
              setIsPicking(false);
              addSet();
            }}
          />
        }
      >
        <Column role="radiogroup" gap="sm">
          {query.data.map((set) => {
            const { text, color } = describeCompleteness(product, set);
            return (
              <OptionCard
                key={set.id}
                title={set.label}
                description={text}
                descriptionColor={color}
                isSelected={set.id === selectedSet.id}
                onPress={() => {
                  selectSet(set.id);
                  setIsPicking(false);
                }}
              />
            );
          })}
        </Column>
      </Sheet>
    </Column>
  );
}
