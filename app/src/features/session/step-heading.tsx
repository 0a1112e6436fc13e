import type { ReactElement } from 'react';

import { Column, Text } from '../../ui';

/** Lets an address that is too long for one line wrap before its @. */
const ZERO_WIDTH_SPACE = '\u200B';

interface StepHeadingProps {
  title: string;
  description: string;
  /** Completes `description`, on its own line. */
  email?: string;
}

/** The heading of one step between Welcome and the tabs. */
export function StepHeading({ title, description, email }: StepHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Column>
        <Text color="textSecondary">{description}</Text>
        {email ? (
          <Text variant="bodyStrong">{email.replace('@', `${ZERO_WIDTH_SPACE}@`)}</Text>
        ) : null}
      </Column>
    </Column>
  );
}
