import { ORDER_PROGRESS_STATUSES, type OrderStatus, type ProgressUpdate } from '@toile/contract';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import type { ProjectProps } from './project-props';
import { formatShortDate, formatTime } from '../../features/formatting/dates';
import { LinkedText } from '../../features/links/linked-text';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { findStatusTime, isOrderActive } from '../../features/orders/order-state';
import { ORDER_STATUS_LABELS } from '../../features/orders/order-text';
import { PhotoStrip } from '../../features/photos/photo-strip';
import {
  Button,
  Card,
  Column,
  Icon,
  MAX_FONT_SCALE,
  Row,
  Text,
  createStyles,
  radii,
  spacing,
  typography,
} from '../../ui';

const MARKER_SIZE = 12;
/** On a narrower screen, counted at the text's scale, every timestamp goes under its label. */
const MIN_INLINE_WIDTH = 300;

/** A non-breaking space keeps AM or PM with the time. */
function formatTimestamp(instant: string): string {
  return `${formatShortDate(instant)}, ${formatTime(instant).replace(' ', '\u00a0')}`;
}

function ProgressNote({ update }: { update: ProgressUpdate }): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="sm" style={styles.note}>
      <Column accessible gap="xs">
        <Text variant="micro" color="textSecondary">
          {formatTimestamp(update.createdAt)}
        </Text>
        {update.text ? <Text variant="caption">{update.text}</Text> : null}
      </Column>
      <PhotoStrip images={update.images} />
    </Card>
  );
}

interface TimelineStepProps extends ProjectProps {
  status: OrderStatus;
  isLast: boolean;
}

function TimelineStep({ order, role, status, isLast }: TimelineStepProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const label = ORDER_STATUS_LABELS[status];
  const reachedAt = findStatusTime(order, status);
  const timestamp = reachedAt && formatTimestamp(reachedAt);
  const isReached = reachedAt !== undefined;
  const isCurrent = status === order.status;

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Column justify="center" style={{ height: lineHeight }}>
          <View
            style={[
              styles.marker,
              isReached && styles.reached,
              status === 'cancelled' && styles.cancelled,
            ]}
          />
        </Column>
        {!isLast && <View style={[styles.connector, isReached && !isCurrent && styles.reached]} />}
      </Column>
      <Column isFlexible gap="sm" style={!isLast && styles.stepContent}>
        <Row
          accessible
          aria-label={`${label}, ${timestamp ?? 'not yet'}`}
          justify="space-between"
          isWrapping
          style={styles.stepHeading}
        >
          <Text
            variant={isCurrent ? 'bodyStrong' : 'body'}
            color={isReached ? 'text' : 'textSecondary'}
          >
            {label}
          </Text>
          {timestamp ? (
            <Text
              variant="caption"
              color="textSecondary"
              style={isStacked && styles.stackedTimestamp}
            >
              {timestamp}
            </Text>
          ) : null}
        </Row>
        {status === 'shipped' && order.trackingNote !== '' && (
          <Row gap="sm" align="flex-start">
            <Icon source={Truck} size={18} color="textSecondary" />
            <Column isFlexible>
              <LinkedText text={order.trackingNote} variant="caption" selectable />
            </Column>
          </Row>
        )}
        {order.progressUpdates
          .filter((update) => update.status === status)
          .map((update) => (
            <ProgressNote key={update.id} update={update} />
          ))}
        {isCurrent && role === 'designer' && isOrderActive(order) && (
          <Button
            label="Add an update"
            icon={Plus}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('ProgressUpdateForm', { orderId: order.id })}
            style={styles.addButton}
          />
        )}
      </Column>
    </Row>
  );
}

/** Every status of the order, with the designer's notes under the status they were added in. */
export function Timeline({ order, role }: ProjectProps): ReactElement {
  const statuses =
    order.status === 'cancelled'
      ? order.statusHistory.map(({ status }) => status)
      : ORDER_PROGRESS_STATUSES;
  return (
    <Column>
      {statuses.map((status, index) => (
        <TimelineStep
          key={status}
          order={order}
          role={role}
          status={status}
          isLast={index === statuses.length - 1}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.divider },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  cancelled: { borderColor: colors.textSecondary, backgroundColor: colors.textSecondary },
  stepHeading: { columnGap: spacing.lg },
  stackedTimestamp: { width: '100%' },
  stepContent: { paddingBottom: spacing.md },
  note: { padding: spacing.md, borderRadius: radii.input },
  addButton: { alignSelf: 'flex-start' },
}));
