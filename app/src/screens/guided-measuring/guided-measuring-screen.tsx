import { useIsFocused } from '@react-navigation/native';
import {
  type Category,
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementSet,
} from '@toile/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { MeasuringStep } from './measuring-step';
import { ReviewStep } from './review-step';
import { findMeasurementError } from '../../features/measurements/measurement-input';
import { MeasurementSetLoader } from '../../features/measurements/measurement-set-loader';
import { convertToTapeValue } from '../../features/measurements/tape-value';
import { replaceValues } from '../../features/measurements/use-measurement-form';
import { useSetEditor } from '../../features/measurements/use-set-editor';
import { type ScreenProps, useAppNavigation } from '../../features/navigation/screen-params';
import { Header, IconButton, Screen, useHardwareBack } from '../../ui';

interface MeasuringStepsProps {
  set: MeasurementSet | undefined;
  keys: readonly MeasurementKey[];
  category: Category | undefined;
}

function MeasuringSteps({ set, keys, category }: MeasuringStepsProps): ReactElement {
  const navigation = useAppNavigation();
  const editor = useSetEditor(set);
  const { form } = editor;
  /** `keys.length` is the review step. */
  const [stepIndex, setStepIndex] = useState(0);
  /** A step that was opened from the review returns to it. */
  const [isRetaking, setIsRetaking] = useState(false);
  const key = keys[stepIndex];
  const nextIndex = isRetaking ? keys.length : stepIndex + 1;

  /** A step with invalid text comes before the review, which cannot show its error. */
  function showStep(index: number): void {
    const { unit, values } = form.getValues();
    const invalidIndex = keys.findIndex((other) => findMeasurementError(values[other].text, unit));
    const isReviewBlocked = index === keys.length && invalidIndex >= 0;
    if (isReviewBlocked) void form.trigger();
    else setIsRetaking(false);
    setStepIndex(isReviewBlocked ? invalidIndex : index);
  }

  function showPreviousStep(): void {
    showStep(isRetaking ? keys.length : stepIndex - 1);
  }

  function skipStep(skippedKey: MeasurementKey): void {
    const savedValue = set?.values[skippedKey];
    replaceValues(form, {
      [skippedKey]: savedValue && convertToTapeValue(savedValue, set.unit, form.getValues('unit')),
    });
    showStep(nextIndex);
  }

  function retakeStep(index: number): void {
    setIsRetaking(true);
    setStepIndex(index);
  }

  const hasPreviousStep = stepIndex > 0 || isRetaking;
  useHardwareBack(useIsFocused() && hasPreviousStep, showPreviousStep);

  return (
    <Screen>
      <Header
        title={set?.label ?? 'Your measurements'}
        leading={
          hasPreviousStep ? (
            <IconButton icon={ChevronLeft} label="Previous step" onPress={showPreviousStep} />
          ) : undefined
        }
      >
        {hasPreviousStep && (
          <IconButton icon={X} label="Stop measuring" onPress={() => navigation.goBack()} />
        )}
      </Header>
      {key ? (
        <MeasuringStep
          form={form}
          measurementKey={key}
          category={category}
          progressLabel={`${stepIndex + 1} of ${keys.length}`}
          nextKey={keys[nextIndex]}
          onSkip={() => skipStep(key)}
          onNext={() => showStep(nextIndex)}
        />
      ) : (
        <ReviewStep editor={editor} keys={keys} onEdit={retakeStep} />
      )}
    </Screen>
  );
}

export function GuidedMeasuringScreen({ route }: ScreenProps<'GuidedMeasuring'>): ReactElement {
  const { setId, keys = MEASUREMENT_KEYS, category } = route.params;
  return (
    <MeasurementSetLoader setId={setId}>
      {(set) => <MeasuringSteps set={set} keys={keys} category={category} />}
    </MeasurementSetLoader>
  );
}
