import { z } from 'zod';

/** What a record keeps of an AppError. */
export const storedErrorSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type StoredError = z.infer<typeof storedErrorSchema>;
