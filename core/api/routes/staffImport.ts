import { z } from 'zod';
import { AVAILABILITY_PRESET_NAMES, DEFAULT_TRAVEL_KM, PROFILE_LIMITS } from '../../rules/profile';
import {
  LEGACY_ENCODINGS,
  MEGABYTE,
  STAFF_FIELDS,
  STAFF_FILE_LIMITS,
} from '../../rules/staffFile/fields';
import { freeText, upload } from '../fields';
import type { ProblemKey } from '../refusal';
import type { RouteGroup } from '../route';

const field = z.enum(STAFF_FIELDS);

/** How to read the file, where that differs from what the preview suggested. */
const reading = z.object({
  sheet: z.coerce.number<number>().int().min(0).max(1000).optional(),
  encoding: z.enum(LEGACY_ENCODINGS).optional(),
  /** The field in each column, with commas between. */
  columns: z
    .string()
    .max(4000)
    .meta({ examples: ['name,ignore,email'] })
    .transform((text) => text.split(','))
    .pipe(z.array(field))
    .optional(),
});
export type Reading = z.output<typeof reading>;

/** What everybody starts with. `town` is for those whose own is missing or unknown. */
const startingProfile = z.object({
  availability: z.enum(AVAILABILITY_PRESET_NAMES).optional(),
  maxTravelKm: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(PROFILE_LIMITS.travelKm)
    .default(DEFAULT_TRAVEL_KM),
  town: freeText(PROFILE_LIMITS.homeArea)
    .meta({ examples: ['Milano'] })
    .optional(),
});
export type StartingProfile = z.output<typeof startingProfile>;

const preview = z.object({
  /** The names of a workbook's sheets. A text file has none. */
  sheets: z.array(z.string()),
  sheet: z.number(),
  columns: z.array(z.object({ heading: z.string(), samples: z.array(z.string()), field })),
  people: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      email: z.string(),
      phone: z.string(),
      skills: z.array(z.string()),
      languages: z.array(z.string()),
      homeArea: z.string(),
      payrollNumber: z.string(),
      inTeam: z.boolean(),
    }),
  ),
  problems: z.array(
    z.object({
      row: z.number(),
      key: z.string() as z.ZodType<ProblemKey, ProblemKey>,
      facts: z.record(z.string(), z.union([z.string(), z.number()])),
      skipped: z.boolean(),
    }),
  ),
  newSkills: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof preview>;

const staffFile = {
  access: 'manage',
  body: upload,
  maxBytes: STAFF_FILE_LIMITS.fileMb * MEGABYTE,
  perMinute: 120,
} as const;

export const staffImportRoutes = {
  'POST /staff-import/preview': {
    ...staffFile,
    summary: 'Read a CSV or XLSX staff list, and tell what importing it would do',
    query: reading,
    response: preview,
    quiet: true,
  },
  'POST /staff-import': {
    ...staffFile,
    summary: 'Add the people of a staff list, and fill in the blanks of those already in the team',
    query: reading.extend(startingProfile.shape),
    response: z.object({ added: z.number(), inTeam: z.number(), skipped: z.number() }),
  },
} satisfies RouteGroup;
