import { LIMITS, displayNameSchema } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import { AvatarField } from './avatar-field';
import { useApiMutation } from '../../api/use-api-mutation';
import { playSuccessHaptic } from '../../ui';
import { FormBody } from '../forms/form-body';
import { FormTextField } from '../forms/form-text-field';
import { SubmitButton } from '../forms/submit-button';
import { useAppForm } from '../forms/use-app-form';
import { useDiscardGuard } from '../forms/use-discard-guard';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { useCurrentUser } from '../session/session-context';
import { useSetCurrentUser } from '../session/use-set-current-user';

const profileFormSchema = z.object({ displayName: displayNameSchema });

interface ProfileFormProps {
  heading?: ReactNode;
  submitLabel: string;
  onSaved?: () => void;
}

/** The current user's name and avatar. */
export function ProfileForm({ heading, submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const user = useCurrentUser();
  const setCurrentUser = useSetCurrentUser();
  const { control, formState, handleSubmit } = useAppForm({
    schema: profileFormSchema,
    defaultValues: { displayName: user.displayName },
    messages: { displayName: 'Enter your name' },
  });
  const uploads = usePhotoUploads({
    purpose: 'avatar',
    maxCount: 1,
    initialUrls: user.avatarUrl ? [user.avatarUrl] : [],
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || uploads.isChanged);
  const updateUser = useApiMutation('updateCurrentUser', {
    invalidatedRoutes: ['getProfile', 'listStoreReviews'],
    async onSuccess(savedUser) {
      playSuccessHaptic();
      allowLeaving();
      await setCurrentUser(savedUser);
      onSaved?.();
    },
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label={submitLabel}
          disabledReason={uploads.disabledReason}
          isPending={updateUser.isPending}
          error={updateUser.error}
          onPress={handleSubmit(({ displayName }) =>
            updateUser.mutate({ body: { displayName, avatarUrl: uploads.imageUrls[0] ?? null } }),
          )}
        />
      }
    >
      {heading}
      <AvatarField uploads={uploads} />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Designers see this, and it appears on your reviews."
        lengthLimit={LIMITS.displayNameLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormBody>
  );
}
