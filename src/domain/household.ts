import * as z from 'zod';

export const TARGET_DAY_OPTIONS = [3, 7] as const;

/** The range of both `members` and `toiletUsesPerPersonDay`. */
export const HOUSEHOLD_COUNT_RANGE = { min: 1, max: 20 };

const countSchema = z.int().min(HOUSEHOLD_COUNT_RANGE.min).max(HOUSEHOLD_COUNT_RANGE.max);

export const householdSchema = z.object({
  members: countSchema,
  targetDays: z.literal(TARGET_DAY_OPTIONS),
  toiletUsesPerPersonDay: countSchema,
  configured: z.boolean(),
});

export type Household = z.infer<typeof householdSchema>;

export const DEFAULT_HOUSEHOLD: Household = {
  members: 2,
  targetDays: 3,
  toiletUsesPerPersonDay: 5,
  configured: false,
};
