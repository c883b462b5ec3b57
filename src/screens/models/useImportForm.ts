import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRangeInput } from '../../components/shared/parseRangeInput';
import { useServices } from '../../hooks/useAppContext';
import {
  createImportOptionsSchema,
  estimateMinRamMB,
  getMinContextLength,
  suggestImportOptions,
  type ImportDraft,
  type ImportOptions,
  type ImportProblem,
} from '../../services/models/importDraft';
import { getMemoryLimitBytes } from '../../services/models/memoryFit';
import { MAX_MODEL_NAME_LENGTH } from '../../types/catalog';
import type { Task } from '../../types/model';
import { BYTES_PER_MB, formatBytes } from '../../utils/format';

interface ImportFields {
  name: string;
  tasks: Task[];
  contextText: string;
}

export interface ImportFormState {
  fields: ImportFields;
  /** The user's text for each invalid field. */
  errors: Partial<Record<keyof ImportOptions, string>>;
  /** The estimated memory need, formatted. */
  memory: string;
  changeFields(changes: Partial<ImportFields>): void;
  /** Null while a field is invalid. */
  options: ImportOptions | null;
}

/** Values outside the model's range must reach the schema, which explains them. */
const UNBOUNDED_INTEGERS = {
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
  fractionDigits: 0,
};

/** The header's suggestions, overlaid with the user's edits. Null without a draft. */
export function useImportForm(
  draft: ImportDraft | null,
): ImportFormState | null {
  const { t } = useTranslation('models');
  const { totalMemoryBytes } = useServices().device;
  const [edits, setEdits] = useState<{
    path?: string;
    fields?: Partial<ImportFields>;
  }>({});
  if (draft === null) {
    return null;
  }

  const { path, maxContextLength } = draft.weights;
  const suggestion = suggestImportOptions(draft);
  const editedFields = edits.path === path ? edits.fields : undefined;
  const fields = {
    name: suggestion.name,
    tasks: suggestion.tasks,
    contextText: String(suggestion.contextLength),
    ...editedFields,
  };
  const contextLength =
    parseRangeInput(fields.contextText, UNBOUNDED_INTEGERS) ?? 0;
  const memory = formatBytes(
    estimateMinRamMB(draft, contextLength) * BYTES_PER_MB,
  );
  const result = createImportOptionsSchema(draft, totalMemoryBytes).safeParse({
    ...fields,
    contextLength,
  });

  const errors: ImportFormState['errors'] = {};
  for (const issue of result.error?.issues ?? []) {
    errors[issue.path[0] as keyof ImportOptions] ??= t(
      `import.problems.${issue.message as ImportProblem}`,
      {
        maxNameLength: MAX_MODEL_NAME_LENGTH,
        min: getMinContextLength(draft),
        max: maxContextLength,
        memory,
        limit: formatBytes(getMemoryLimitBytes(totalMemoryBytes)),
      },
    );
  }

  return {
    fields,
    errors,
    memory,
    options: result.data ?? null,
    changeFields: changes =>
      setEdits({ path, fields: { ...editedFields, ...changes } }),
  };
}
