import type { RouteDefinition } from '@salver/core/api/route';
import type { Permission } from '@salver/core/rules/permissions';
import type { Afterwards } from './feature';
import type { Runtime } from './runtime';
import type { MemberScope, SignedIn } from './scope';

interface MemberCall extends Pick<RouteDefinition, 'access'> {
  signedIn: SignedIn;
  agencyId: string;
  /** Whether the organisers' and the caller's screens should reload afterwards. */
  touches: boolean;
}

/** Answers a member's request, whether it came over HTTP or a socket. */
export async function memberCall(
  runtime: Runtime,
  { signedIn, agencyId, access, touches }: MemberCall,
  handler: (scope: MemberScope) => Promise<unknown>,
): Promise<unknown> {
  const reply = await runtime.asMember(signedIn, agencyId, access as Permission, (scope) => {
    if (touches) scope.touch({ organisers: true, memberIds: [scope.member.id] });
    return handler(scope);
  });
  return typeof reply === 'function' ? (reply as Afterwards<unknown>)(runtime.openScope()) : reply;
}
