import type { TFunction } from 'i18next';
import { generationParamsSchema } from '../../types/model';
import type { PromptInput, PromptRun } from '../../types/promptRun';
import { formatSeconds, formatTokenRate } from '../../utils/format';

type Translate = TFunction<'promptLab'>;

/** For example "Rewrite · Friendly". */
export function formatTemplate(
  { template, options }: PromptInput,
  t: Translate,
): string {
  const name = t(`templates.${template}.name`);
  return template === 'freeForm'
    ? name
    : `${name} · ${t(`options.${options[template]}`)}`;
}

/** For example "temp 0.7", "top-k 40", "top-p 0.95" and "max 512". */
export function formatParams({ params }: PromptRun, t: Translate): string[] {
  return generationParamsSchema
    .keyof()
    .options.map(name => t(`params.${name}`, { value: params[name] }));
}

/** The figures that were measured; none for a run that was stopped early. */
export function formatSpeed(
  { tokensPerSec, ttftMs }: PromptRun,
  t: Translate,
): string[] {
  return [
    ...(tokensPerSec > 0 ? [formatTokenRate(tokensPerSec)] : []),
    ...(ttftMs === undefined
      ? []
      : [t('timeToStart', { duration: formatSeconds(ttftMs) })]),
  ];
}
