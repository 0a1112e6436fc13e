import type { Order, ProblemReport } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { AnswerSheet } from './answer-sheet';
import type { ProjectProps } from './project-props';
import { useIsOnline } from '../../api/connectivity';
import { OFFLINE_TITLE } from '../../api/error-text';
import { useApiMutation } from '../../api/use-api-mutation';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ORDER_DEPENDENT_ROUTES } from '../../features/orders/order-cache';
import { Button, Column, Row, Text, playSuccessHaptic, useDialogs, useToast } from '../../ui';

interface ReportProps {
  order: Order;
  report: ProblemReport;
}

function CloseReportButton({ order, report }: ReportProps): ReactElement {
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const closeReport = useApiMutation('closeProblemReport', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onError: showError,
    onSuccess() {
      playSuccessHaptic();
      showToast({ message: 'Report closed' });
    },
  });

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Close this report?',
      description: `Close it once the problem is solved. ${order.store.name} can then be paid for this project.`,
      confirmLabel: "Yes, it's solved",
      cancelLabel: 'Keep it open',
    });
    if (isConfirmed) closeReport.mutate({ params: { id: order.id, reportId: report.id } });
  }

  return (
    <Button
      label="Close report"
      isSmall
      requiresConnection
      isPending={closeReport.isPending}
      onPress={confirmClosing}
    />
  );
}

function AnswerButton({ order, report }: ReportProps): ReactElement {
  const [isAnswering, setIsAnswering] = useState(false);
  return (
    <>
      <Button
        label={report.response ? 'Edit answer' : 'Answer'}
        isSmall
        onPress={() => setIsAnswering(true)}
      />
      <AnswerSheet
        order={order}
        report={report}
        isOpen={isAnswering}
        onClose={() => setIsAnswering(false)}
      />
    </>
  );
}

function EscalateButton({ order, report }: ReportProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const escalateReport = useApiMutation('escalateProblemReport', {
    invalidatedRoutes: [...ORDER_DEPENDENT_ROUTES, 'listTickets'],
    onError: showError,
    onSuccess() {
      playSuccessHaptic();
      const action = { label: 'View', onPress: () => navigation.navigate('Tickets') };
      showToast({ message: 'Ticket opened', action });
    },
  });

  async function confirmEscalation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Ask Toile to step in?',
      description: 'We open a support ticket with this report. Our answer appears in your tickets.',
      confirmLabel: 'Send to support',
    });
    if (isConfirmed) escalateReport.mutate({ params: { id: order.id, reportId: report.id } });
  }

  return (
    <Button
      label="Ask Toile to step in"
      variant="secondary"
      isSmall
      requiresConnection
      isPending={escalateReport.isPending}
      onPress={confirmEscalation}
    />
  );
}

export function OpenReportActions({
  order,
  role,
  report,
}: ProjectProps & ReportProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        {role === 'customer' ? (
          <CloseReportButton order={order} report={report} />
        ) : (
          <AnswerButton order={order} report={report} />
        )}
        {report.escalatedAt === null && <EscalateButton order={order} report={report} />}
      </Row>
      {!isOnline && (
        <Text variant="caption" color="textSecondary">
          {OFFLINE_TITLE}
        </Text>
      )}
    </Column>
  );
}
