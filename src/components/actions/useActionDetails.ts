import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppContext';
import { getEventInterval } from '../../services/actions/eventTime';
import {
  findFieldErrors,
  type ActionTextField,
} from '../../services/actions/fieldErrors';
import type { DeviceAction } from '../../types/deviceAction';

export interface ActionDetail {
  label: string;
  value: string;
  error?: string;
}

/** Every value that the action will use, as the user reads it. */
export function useActionDetails(action: DeviceAction): ActionDetail[] {
  const { t } = useTranslation('actions');
  const { clock } = useServices();
  const errors = findFieldErrors(action);

  function createDetail(field: ActionTextField, value: string): ActionDetail {
    const error = errors[field];
    return {
      label: t(`fields.${field}`),
      value: value.trim(),
      error: error && t(`fieldErrors.${error}`),
    };
  }

  function formatTime(date: Date | null): string {
    if (date === null) {
      return '';
    }
    // A model that picks the wrong year must not go unnoticed.
    return format(
      date,
      t(
        isSameYear(date, clock.getTime())
          ? 'card.timeFormat'
          : 'card.timeFormatWithYear',
      ),
    );
  }

  switch (action.kind) {
    case 'flashlight':
      return [
        {
          label: t('fields.flashlight'),
          value: t(action.isOn ? 'flashlight.on' : 'flashlight.off'),
        },
      ];
    case 'settings':
      return [{ label: t('fields.page'), value: t(`pages.${action.page}`) }];
    case 'map':
      return [createDetail('query', action.query)];
    case 'email':
      return [
        createDetail('to', action.to),
        createDetail('subject', action.subject),
        createDetail('body', action.body),
      ];
    case 'event': {
      const { start, end } = getEventInterval(action);
      return [
        createDetail('title', action.title),
        createDetail('start', formatTime(start)),
        createDetail('end', formatTime(end)),
      ];
    }
  }
}
