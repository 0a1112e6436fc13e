import type { ReactElement } from 'react';

import type { ScreenProps } from '../../features/navigation/screen-params';
import { ProfileForm } from '../../features/profile/profile-form';
import { Header, Screen } from '../../ui';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Edit profile" />
      <ProfileForm submitLabel="Save" onSaved={closeScreen} />
    </Screen>
  );
}
