import type { ReactElement, ReactNode } from 'react';

import { FormBody } from '../forms/form-body';
import { SubmitButton } from '../forms/submit-button';
import { PhotoField } from '../photos/photo-field';
import type { PhotoUploads } from '../photos/use-photo-uploads';

interface CatalogueFormBodyProps {
  uploads: PhotoUploads;
  /** The create or the update that `onSave` starts. */
  mutation: { isPending: boolean; error: unknown };
  /** Takes precedence over a missing or unfinished photo. */
  disabledReason?: string;
  /** Above the photos. */
  notice?: ReactNode;
  onSave: () => void;
  /** The fields under the photos. */
  children: ReactNode;
}

/** The layout of the product and post forms, which both require at least one photo. */
export function CatalogueFormBody({
  uploads,
  mutation,
  disabledReason,
  notice,
  onSave,
  children,
}: CatalogueFormBodyProps): ReactElement {
  const photoDisabledReason =
    uploads.photos.length === 0 ? 'Add at least one photo to save.' : uploads.disabledReason;
  return (
    <FormBody
      footer={
        <SubmitButton
          label="Save"
          disabledReason={disabledReason ?? photoDisabledReason}
          isPending={mutation.isPending}
          error={mutation.error}
          onPress={onSave}
        />
      }
    >
      {notice}
      <PhotoField label="Photos" uploads={uploads} hasCover />
      {children}
    </FormBody>
  );
}
