import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function OwnReviewsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="OwnReviews" />
    </Screen>
  );
}
