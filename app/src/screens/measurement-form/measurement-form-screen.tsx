import type { MeasurementSet } from '@toile/contract';
import type { ReactElement } from 'react';

import { DeleteSetButton } from './delete-set-button';
import { FormBody } from '../../features/forms/form-body';
import { FRACTION_KEYS_HEIGHT } from '../../features/measurements/fraction-keys';
import { MeasurementFields } from '../../features/measurements/measurement-fields';
import { MeasurementSetLoader } from '../../features/measurements/measurement-set-loader';
import { SaveSetButton, SetNameField } from '../../features/measurements/set-editor-parts';
import { useSetEditor } from '../../features/measurements/use-set-editor';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Header, Screen } from '../../ui';

interface SetFormProps {
  set: MeasurementSet | undefined;
  clientId: string | undefined;
}

function SetForm({ set, clientId }: SetFormProps): ReactElement {
  const editor = useSetEditor(set, clientId);
  return (
    <Screen>
      <Header title={set ? 'Edit measurements' : 'New measurements'}>
        {set && <DeleteSetButton set={set} onDeleted={editor.closeForm} />}
      </Header>
      <FormBody accessoryHeight={FRACTION_KEYS_HEIGHT} footer={<SaveSetButton editor={editor} />}>
        <SetNameField editor={editor} />
        <MeasurementFields form={editor.form} />
      </FormBody>
    </Screen>
  );
}

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>): ReactElement {
  const { setId, clientId } = route.params;
  return (
    <MeasurementSetLoader setId={setId}>
      {(set) => <SetForm set={set} clientId={clientId} />}
    </MeasurementSetLoader>
  );
}
