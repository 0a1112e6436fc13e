import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ProjectProps } from './project-props';
import { formatLongDate } from '../../features/formatting/dates';
import {
  Column,
  Icon,
  type IconSource,
  MAX_FONT_SCALE,
  Row,
  Section,
  Text,
  typography,
} from '../../ui';

interface DetailRowProps {
  icon: IconSource;
  label: string;
  /** The row is omitted without one. */
  value: string | null | undefined;
}

function DetailRow({ icon, label, value }: DetailRowProps): ReactElement | null {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  if (!value) return null;
  return (
    <Row gap="md" align="flex-start">
      <Column justify="center" style={{ minHeight: typography.caption.lineHeight * fontScale }}>
        <Icon source={icon} size={20} />
      </Column>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Column>
    </Row>
  );
}

export function OrderDetailsSection({ order, role }: ProjectProps): ReactElement {
  const { customer, variant, requestedDeliveryDate, address, notes } = order;
  const isDesigner = role === 'designer';
  return (
    <Section title="Details" gap="md">
      {isDesigner && <DetailRow icon={User} label="Customer" value={customer.displayName} />}
      <DetailRow icon={SwatchBook} label="Fabric or colour" value={variant?.name} />
      <DetailRow
        icon={Calendar}
        label="Needed by"
        value={requestedDeliveryDate && formatLongDate(requestedDeliveryDate)}
      />
      <DetailRow icon={MapPin} label="Delivery address" value={address} />
      <DetailRow icon={NotebookPen} label={isDesigner ? 'Notes' : 'Your notes'} value={notes} />
    </Section>
  );
}
