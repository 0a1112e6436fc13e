import type { ProblemReport } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { AnswerSheet } from './answer-sheet';
import type { ProjectProps } from './project-props';
import { useConfirmedWrite } from './use-confirmed-write';
import { useApiMutation } from '../../api/use-api-mutation';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ORDER_DEPENDENT_ROUTES } from '../../features/orders/order-cache';
import { Button, Row, playSuccessHaptic, useToast } from '../../ui';

const ESCALATION_CONFIRMATION = {
  title: 'Ask Toile to step in?',
  description: 'We open a support ticket with this report. Our answer appears in your tickets.',
  confirmLabel: 'Send to support',
};

interface OpenReportActionsProps extends ProjectProps {
  report: ProblemReport;
}

export function OpenReportActions({ order, role, report }: OpenReportActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { showError } = useWriteGuard();
  const confirmWrite = useConfirmedWrite();
  const [isAnswering, setIsAnswering] = useState(false);
  const params = { id: order.id, reportId: report.id };

  const closeReport = useApiMutation('closeProblemReport', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onError: showError,
    onSuccess() {
      playSuccessHaptic();
      showToast({ message: 'Report closed' });
    },
  });
  const escalateReport = useApiMutation('escalateProblemReport', {
    invalidatedRoutes: [...ORDER_DEPENDENT_ROUTES, 'listTickets'],
    onError: showError,
    onSuccess() {
      playSuccessHaptic();
      const action = { label: 'View', onPress: () => navigation.navigate('Tickets') };
      showToast({ message: 'Ticket opened', action });
    },
  });
  const closeConfirmation = {
    title: 'Close this report?',
    description: `Close it once the problem is solved. ${order.store.name} can then be paid for this project.`,
    confirmLabel: "Yes, it's solved",
    cancelLabel: 'Keep it open',
  };

  return (
    <Row gap="sm" isWrapping>
      {role === 'customer' ? (
        <Button
          label="Close report"
          isSmall
          isPending={closeReport.isPending}
          onPress={() => confirmWrite(closeConfirmation, () => closeReport.mutate({ params }))}
        />
      ) : (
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
      )}
      {report.escalatedAt === null && (
        <Button
          label="Ask Toile to step in"
          variant="secondary"
          isSmall
          isPending={escalateReport.isPending}
          onPress={() =>
            confirmWrite(ESCALATION_CONFIRMATION, () => escalateReport.mutate({ params }))
          }
        />
      )}
    </Row>
  );
}
