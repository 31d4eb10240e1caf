import { z } from 'zod';
import { PROFILE_LIMITS } from '../../rules/profile';
import { done, id, requiredText } from '../fields';
import type { RouteGroup } from '../route';

export const skillName = requiredText(PROFILE_LIMITS.skillName);
export const skillNames = z.array(skillName).max(PROFILE_LIMITS.skills);

const skill = z.object({ id: id('skill'), name: z.string() });
export type Skill = z.infer<typeof skill>;

const skillUse = skill.extend({ people: z.number(), upcomingShifts: z.number() });
export type SkillUse = z.infer<typeof skillUse>;

const params = z.object({ skillId: id('skill') });

export const skillRoutes = {
  'GET /skills': {
    summary: "The agency's skills, by name",
    access: 'participate',
    response: z.array(skill),
  },
  'GET /skills/use': {
    summary: 'How many people hold each skill, and how many upcoming shifts ask for it',
    access: 'manage',
    response: z.array(skillUse),
  },
  'POST /skills': {
    summary: 'Add a skill, or get the one that already has this name',
    access: 'organise',
    body: z.object({ name: skillName }),
    response: skill,
  },
  'PUT /skills/:skillId': {
    summary: 'Rename a skill everywhere. With `merge`, it may become another existing skill',
    access: 'manage',
    params,
    body: z.object({ name: skillName, merge: z.boolean().default(false) }),
    response: done,
  },
  'DELETE /skills/:skillId': {
    summary: 'Remove a skill from the list, and from every person and shift',
    access: 'manage',
    params,
    response: done,
  },
} satisfies RouteGroup;
