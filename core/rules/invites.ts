import { DAY, type Instant } from './time';

/** No 0, 1, I, L or O, which are easily read as one another. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 7;
export const INVITE_LIFE = INVITE_DAYS * DAY;
export const MOST_INVITE_USES = 2000;
export const INVITE_ROLES = ['worker', 'coordinator'] as const;

export type InviteRole = (typeof INVITE_ROLES)[number];
export type InviteState = 'open' | 'used' | 'revoked' | 'expired';

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** The code in what somebody typed or pasted: in any case, with spaces or dashes, or in its link. */
export function readInviteCode(typed: string): string | undefined {
  const code = (/\/join\/([\w-]+)/.exec(typed)?.[1] ?? typed)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return CODE.test(code) ? code : undefined;
}

/** The code in two halves, which are easier to read out. */
export const writeInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export function inviteState(
  invite: { uses: number; maxUses: number; expiresAt: Instant; revoked: boolean },
  now: Instant,
): InviteState {
  if (invite.uses >= invite.maxUses) return 'used';
  if (invite.revoked) return 'revoked';
  return now < invite.expiresAt ? 'open' : 'expired';
}
