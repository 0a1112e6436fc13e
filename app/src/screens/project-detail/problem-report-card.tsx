import type { ProblemReport } from '@toile/contract';
import type { ReactElement } from 'react';

import { OpenReportActions } from './open-report-actions';
import type { ProjectProps } from './project-props';
import { SavedSetRow } from './saved-set-row';
import { formatLongDate, formatShortDate } from '../../features/formatting/dates';
import { PROBLEM_KIND_LABELS } from '../../features/orders/order-text';
import { PhotoStrip } from '../../features/photos/photo-strip';
import {
  Column,
  Row,
  StatusChip,
  Text,
  createStyles,
  radii,
  spacing,
  useMinWidthStyle,
} from '../../ui';

const MIN_HEADING_WIDTH = 100;

interface ProblemReportCardProps extends ProjectProps {
  report: ProblemReport;
}

export function ProblemReportCard({ order, role, report }: ProblemReportCardProps): ReactElement {
  const styles = useStyles();
  const headingStyle = useMinWidthStyle(MIN_HEADING_WIDTH);
  const { response, escalatedAt } = report;
  const isOpen = report.status === 'open';
  const isCustomer = role === 'customer';

  return (
    <Column gap="md" style={styles.card}>
      <Column>
        <Row gap="sm" isWrapping>
          <Column style={headingStyle}>
            <Text role="heading" variant="subtitle">
              {PROBLEM_KIND_LABELS[report.kind]}
            </Text>
          </Column>
          <StatusChip label={isOpen ? 'Open' : 'Closed'} tone={isOpen ? 'danger' : 'neutral'} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {`Reported on ${formatLongDate(report.createdAt)}`}
        </Text>
      </Column>
      {report.text ? <Text>{report.text}</Text> : null}
      <PhotoStrip images={report.images} />
      {response && (
        <Column gap="xs" style={styles.response}>
          <Text variant="captionStrong">
            {`${isCustomer ? order.store.name : 'You'} · ${formatShortDate(response.createdAt)}`}
          </Text>
          <Text>{response.text}</Text>
        </Column>
      )}
      {isOpen && !response && (
        <Text variant="caption" color="textSecondary">
          {isCustomer
            ? `Waiting for ${order.store.name} to answer.`
            : "This project's earnings are on hold until the report is closed."}
        </Text>
      )}
      {escalatedAt ? (
        <Text variant="caption" color="textSecondary">
          {`Sent to Toile support on ${formatLongDate(escalatedAt)}.`}
        </Text>
      ) : null}
      {isOpen && <OpenReportActions order={order} role={role} report={report} />}
      {isCustomer && report.kind === 'fit' && <SavedSetRow setId={order.measurementSetId} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  response: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.surface },
}));
