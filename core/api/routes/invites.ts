import { z } from 'zod';
import { INVITE_ROLES, MOST_INVITE_USES, readInviteCode } from '../../rules/invites';
import { ROLES } from '../../rules/permissions';
import { done, email, id, integer, listLimit, problem } from '../fields';
import type { RouteGroup } from '../route';
import { newcomer } from './agencies';

const inviteCode = z
  .string()
  .max(600)
  .overwrite((typed) => readInviteCode(typed) ?? typed)
  .refine((code) => readInviteCode(code) !== undefined, problem('bad_invite_code'))
  .meta({ examples: ['K7MQ2XWD'] });

const invite = z.object({
  id: id('invite'),
  code: z.string(),
  url: z.string(),
  role: z.enum(ROLES),
  /** The record that a personal invite attaches an account to. */
  memberId: id('member').nullable(),
  memberName: z.string().nullable(),
  sentTo: z.string().nullable(),
  uses: z.number(),
  maxUses: z.number(),
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof invite>;

const invitePreview = z.object({
  agencyName: z.string(),
  role: z.enum(ROLES),
  memberName: z.string().nullable(),
  /** Set when the caller is in this agency already. */
  joinedAgencyId: id('agency').nullable(),
});
export type InvitePreview = z.infer<typeof invitePreview>;

const inviteParams = z.object({ inviteId: id('invite') });

export const inviteRoutes = {
  'GET /invites': {
    summary: 'The invites that can still be used',
    access: 'manage',
    query: z.object({ limit: listLimit }),
    response: z.object({
      invites: z.array(invite),
      more: z.boolean(),
      /** The number of invites that `POST /invites/everyone` would send. */
      uninvited: z.number(),
    }),
  },
  'POST /invites': {
    summary: 'Invite one new person, or a whole team of workers',
    access: 'manage',
    body: z
      .object({ role: z.enum(INVITE_ROLES), maxUses: integer(1, MOST_INVITE_USES).default(1) })
      .refine(
        ({ role, maxUses }) => role === 'worker' || maxUses === 1,
        problem('single_use_only', 'maxUses'),
      ),
    response: invite,
  },
  'POST /members/:memberId/invite': {
    summary: "The invite that attaches a sign-in to this person's record, made if there is none",
    access: 'manage',
    params: z.object({ memberId: id('member') }),
    response: z.object({ invite, email: z.string().nullable(), signedInBefore: z.boolean() }),
  },
  'POST /invites/:inviteId/mail': {
    summary: 'Send an invite by e-mail',
    access: 'manage',
    params: inviteParams,
    body: z.object({ email }),
    response: done,
  },
  'POST /invites/everyone': {
    summary: 'E-mail a personal invite to everyone on the team who needs one',
    access: 'manage',
    response: z.object({ sent: z.number() }),
  },
  'DELETE /invites/:inviteId': {
    summary: 'Revoke an invite',
    access: 'manage',
    params: inviteParams,
    response: done,
  },
  'GET /join/:code': {
    summary: 'What an invite is for',
    access: 'account',
    params: z.object({ code: inviteCode }),
    response: invitePreview,
  },
  'POST /join': {
    summary: 'Join an agency with an invite',
    access: 'account',
    body: newcomer.extend({ code: inviteCode }),
    response: z.object({ agencyId: id('agency') }),
  },
} satisfies RouteGroup;
