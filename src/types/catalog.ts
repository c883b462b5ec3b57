import { z } from 'zod';
import { generationParamsSchema, modelFileSchema, TASKS } from './model';

export const MAX_CATALOG_BYTES = 1_000_000;
export const MAX_CATALOG_ENTRIES = 500;
export const MIN_CONTEXT_LENGTH = 256;
export const MAX_MODEL_NAME_LENGTH = 80;
export const IMPORTED_ID_PREFIX = 'imported-';

// Lower case only: an id is part of a file name, and a file system may ignore letter case.
const idSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9._-]{0,63}$/)
  .refine(id => !id.startsWith(IMPORTED_ID_PREFIX));

const sha256Schema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

// A prefix test keeps the URL parser out of the launch; NetworkClient parses each URL before a request.
const httpsUrlSchema = z
  .string()
  .trim()
  .regex(/^https:\/\/[^\s/@]+(\/\S*)?$/i);

const catalogFileSchema = z.object({
  role: modelFileSchema.shape.role,
  url: httpsUrlSchema,
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});

const catalogFilesSchema = z.array(catalogFileSchema).refine(files => {
  const roles = new Set(files.map(file => file.role));
  return roles.has('weights') && roles.size === files.length;
});

export const catalogEntrySchema = z
  .object({
    id: idSchema,
    name: z.string().trim().min(1).max(MAX_MODEL_NAME_LENGTH),
    description: z.string().trim().max(200).optional(),
    license: z.string().trim().max(80).optional(),
    licenseUrl: httpsUrlSchema.optional(),
    sizeBytes: z.int().positive(),
    minRamMB: z.int().positive(),
    contextLength: z.int().min(MIN_CONTEXT_LENGTH),
    tasks: z.array(z.enum(TASKS)).min(1),
    supportsThinking: z.boolean().default(false),
    supportsVision: z.boolean().default(false),
    supportsAudio: z.boolean().default(false),
    supportsMtp: z.boolean().default(false),
    promptFormat: z
      .enum(['chatTemplate', 'functionGemma'])
      .default('chatTemplate'),
    recommendedParams: generationParamsSchema.partial().optional(),
    files: catalogFilesSchema,
    manifest: z
      .object({
        urls: z.array(httpsUrlSchema).min(1).max(4),
        sha256: sha256Schema,
      })
      .optional(),
  })
  // The free-space rule relies on sizeBytes, so it must cover every listed file.
  .refine(
    entry =>
      entry.sizeBytes >=
      entry.files.reduce((sum, file) => sum + file.sizeBytes, 0),
    { path: ['sizeBytes'] },
  );
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const catalogSchema = z
  .array(catalogEntrySchema)
  .superRefine((entries, context) => {
    const seenIds = new Set<string>();
    entries.forEach(({ id }, index) => {
      if (seenIds.has(id)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'id'],
          message: `Duplicate id=${id}`,
        });
      }
      seenIds.add(id);
    });
  });
