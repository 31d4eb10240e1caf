import type { RequestArgs, ResponseOf, RouteKey } from '@salver/core/api/table';
import { use, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import type { UntypedCall, UntypedRequest } from '@/services/ApiClient';
import { dataChanged } from '@/store/revision';

interface SendOptions {
  /** For a call that changes nothing on screen, such as a preview or a download. */
  quiet?: boolean;
  timeoutMs?: number;
}

export type Send = <Key extends RouteKey>(
  route: Key,
  ...args: RequestArgs<Key, SendOptions>
) => Promise<ResponseOf<Key>>;

/** Calls a route for the agency in view, and then has the reads on screen reload. */
export function useSend(): Send {
  const { api } = useServices();
  const agencyId = use(MembershipContext)?.agency.id;
  const dispatch = useDispatch();
  return useMemo(() => {
    const send = (
      route: RouteKey,
      request?: UntypedRequest,
      { quiet, timeoutMs }: SendOptions = {},
    ): Promise<unknown> =>
      // A refusal too may mean that the screen was behind.
      (api.call as UntypedCall)(route, request, { agencyId, timeoutMs }).finally(() => {
        if (!quiet) dispatch(dataChanged());
      });
    return send as Send;
  }, [api, agencyId, dispatch]);
}
