import type { ReactElement, ReactNode } from 'react';

import { Column, Text } from '../../ui';

interface StepHeadingProps {
  title: string;
  /** The sentence under the title. */
  children: ReactNode;
}

/** The heading of one step between Welcome and the tabs. */
export function StepHeading({ title, children }: StepHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
