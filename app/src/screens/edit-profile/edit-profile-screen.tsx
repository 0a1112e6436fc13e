import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function EditProfileScreen(): ReactElement {
  return (
    <Screen>
      <Header title="EditProfile" />
    </Screen>
  );
}
