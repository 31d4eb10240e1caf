import type { RequestArgs, ResponseOf, RouteKey } from '@salver/core/api/table';

export interface CallOptions {
  /** The agency that a member's route is for. */
  agencyId?: string;
  timeoutMs?: number;
}

/** One typed call over the route table. It fails with a `Refusal`: `offline` if nothing answers. */
export interface ApiClient {
  call<Key extends RouteKey>(
    route: Key,
    ...args: RequestArgs<Key, CallOptions>
  ): Promise<ResponseOf<Key>>;
}

export interface UntypedRequest {
  params?: object;
  query?: object;
  body?: unknown;
}

/** `call` as the plumbing sees it, which treats all routes alike. */
export type UntypedCall = (
  route: RouteKey,
  request?: UntypedRequest,
  options?: CallOptions,
) => Promise<unknown>;
