import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { WithdrawalForm } from './withdrawal-form';
import { WithdrawalHistory } from './withdrawal-history';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { QueryView } from '../../features/loading/query-view';
import { Column, Header, Screen, SkeletonBlock, SkeletonRows, radii, spacing } from '../../ui';

/** No event announces a payout's result, so the screen polls while one is pending. */
const PAYOUT_POLL_INTERVAL_MS = 5000;

function WithdrawSkeleton(): ReactElement {
  return (
    <>
      <Column hasGutter gap="gutter" style={styles.skeleton}>
        <SkeletonBlock height={124} radius={radii.card} />
        <SkeletonBlock width="20%" />
        <SkeletonBlock height={58} radius={radii.input} />
      </Column>
      <SkeletonRows />
    </>
  );
}

export function WithdrawScreen(): ReactElement {
  const balanceQuery = useApiQuery(
    'getBalance',
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.hasPendingWithdrawal ? PAYOUT_POLL_INTERVAL_MS : false,
    },
  );
  const withdrawalsQuery = usePagedQuery('listWithdrawals', { query: {} });
  const { refetch: refetchWithdrawals } = withdrawalsQuery;
  // Refetching after each balance keeps the two consistent, also after the last poll.
  useEffect(() => {
    void refetchWithdrawals({ cancelRefetch: false });
  }, [balanceQuery.dataUpdatedAt, refetchWithdrawals]);

  return (
    <Screen>
      <Header title="Withdraw" />
      <QueryView query={balanceQuery} skeleton={<WithdrawSkeleton />}>
        {(balance) => (
          <WithdrawalForm balance={balance} refresh={balanceQuery.refetch}>
            <WithdrawalHistory query={withdrawalsQuery} />
          </WithdrawalForm>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
