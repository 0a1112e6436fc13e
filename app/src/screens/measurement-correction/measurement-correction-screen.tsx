import type { ReactElement } from 'react';

import { CorrectionForm } from './correction-form';
import { QueryView } from '../../features/loading/query-view';
import { MeasurementFormSkeleton } from '../../features/measurements/measurement-form-skeleton';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useOrderQuery } from '../../features/orders/use-order-query';
import { Header, Screen } from '../../ui';

export function MeasurementCorrectionScreen({
  route,
}: ScreenProps<'MeasurementCorrection'>): ReactElement {
  const orderQuery = useOrderQuery(route.params.orderId);
  return (
    <Screen>
      <Header title="Correction" />
      <QueryView
        query={orderQuery}
        skeleton={<MeasurementFormSkeleton />}
        itemName="project"
        hasBanner={false}
      >
        {(order) => <CorrectionForm order={order} />}
      </QueryView>
    </Screen>
  );
}
