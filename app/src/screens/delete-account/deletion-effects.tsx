import type { ReactElement } from 'react';

import { BulletItem } from '../../features/safety/bullet-item';
import { useCurrentUser } from '../../features/session/session-context';
import { Section } from '../../ui';

export function DeletionEffects(): ReactElement {
  const hasStore = useCurrentUser().storeId !== null;
  return (
    <>
      <Section title="What is erased">
        <BulletItem text="Your name, email, photos and measurements" />
        <BulletItem text="Your saved items, wishlist, reviews and tickets" />
        <BulletItem text="The content of the messages that you sent" />
        {hasStore && <BulletItem text="Your store, with its products, posts and clients" />}
      </Section>
      <Section title="What is kept">
        <BulletItem text="Records of past orders, payments and withdrawals, without your personal details" />
      </Section>
    </>
  );
}
