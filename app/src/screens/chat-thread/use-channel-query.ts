import { type QueryClient, type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import type { Channel, ChannelDetail, OpenChannelBody } from '@toile/contract';
import { useEffect } from 'react';

import {
  createRouteFilter,
  invalidateRoutes,
  listCachedItems,
  setCachedResponse,
} from '../../api/query-cache';
import { useApiQuery } from '../../api/use-api-query';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useCurrentUser } from '../../features/session/session-context';

function listCachedChannels(queryClient: QueryClient): Channel[] {
  const openedChannels = queryClient
    .getQueriesData<ChannelDetail>(createRouteFilter(['getChannel']))
    .flatMap(([, channel]) => channel ?? []);
  return [...openedChannels, ...listCachedItems(queryClient, ['listChannels'])];
}

/**
 * The channel that the route names. A route that names a pair opens its channel, showing a cached
 * copy meanwhile, and then names the channel instead.
 */
export function useChannelQuery({
  route: { params },
  navigation,
}: ScreenProps<'ChatThread'>): UseQueryResult<ChannelDetail> {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const isPair = !('channelId' in params);

  const cachedChannel = listCachedChannels(queryClient).find(({ id, storeId, customerId }) =>
    isPair
      ? storeId === params.storeId && customerId === (params.customerId ?? userId)
      : id === params.channelId,
  );
  const channelId = isPair ? cachedChannel?.id : params.channelId;

  const openQuery = useApiQuery(
    'openChannel',
    { body: params as OpenChannelBody },
    { enabled: isPair, gcTime: 0 },
  );
  const channelQuery = useApiQuery(
    'getChannel',
    { params: { id: channelId ?? '' } },
    {
      enabled: !isPair,
      initialData: cachedChannel && { canSend: true, isBlocked: false, ...cachedChannel },
      initialDataUpdatedAt: 0,
    },
  );

  const openedChannel = openQuery.data;
  useEffect(() => {
    if (!openedChannel) return;
    const { id } = openedChannel;
    setCachedResponse(queryClient, 'getChannel', { params: { id } }, openedChannel);
    void invalidateRoutes(queryClient, ['listChannels']);
    navigation.replaceParams({ channelId: id });
  }, [openedChannel, queryClient, navigation]);

  return channelId === undefined ? openQuery : channelQuery;
}
