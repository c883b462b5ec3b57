import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import {
  findFieldErrors,
  type ActionTextField,
} from '../../services/actions/fieldErrors';
import { SPACING } from '../../theme/tokens';
import type { DeviceAction } from '../../types/deviceAction';
import { SETTINGS_PAGES } from '../../types/deviceControls';
import { Chip } from '../shared/Chip';
import { TextField } from '../shared/TextField';
import { EventTimeFields } from './EventTimeFields';

interface ActionFieldsProps {
  action: DeviceAction;
  onChange: (action: DeviceAction) => void;
}

/** The inputs that correct an action. */
export function ActionFields({
  action,
  onChange,
}: ActionFieldsProps): ReactElement {
  const { t } = useTranslation('actions');
  const errors = findFieldErrors(action);

  function renderField(
    field: ActionTextField,
    value: string,
    inputProps?: TextInputProps,
  ): ReactElement {
    const error = errors[field];
    return (
      <TextField
        {...inputProps}
        label={t(`fields.${field}`)}
        value={value}
        error={error && t(`fieldErrors.${error}`)}
        onChangeText={text => onChange({ ...action, [field]: text })}
      />
    );
  }

  function renderChoice(
    label: string,
    isSelected: boolean,
    changedAction: DeviceAction,
  ): ReactElement {
    return (
      <Chip
        key={label}
        role="radio"
        accent="actions"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange(changedAction)}
      />
    );
  }

  switch (action.kind) {
    case 'flashlight':
      return (
        <View
          role="radiogroup"
          aria-label={t('fields.flashlight')}
          style={styles.choices}
        >
          {renderChoice(t('flashlight.on'), action.isOn, {
            ...action,
            isOn: true,
          })}
          {renderChoice(t('flashlight.off'), !action.isOn, {
            ...action,
            isOn: false,
          })}
        </View>
      );
    case 'settings':
      return (
        <View
          role="radiogroup"
          aria-label={t('fields.page')}
          style={styles.choices}
        >
          {SETTINGS_PAGES.map(page =>
            renderChoice(t(`pages.${page}`), page === action.page, {
              ...action,
              page,
            }),
          )}
        </View>
      );
    case 'map':
      return renderField('query', action.query);
    case 'email':
      return (
        <>
          {renderField('to', action.to, {
            inputMode: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {renderField('subject', action.subject)}
          {renderField('body', action.body, { multiline: true })}
        </>
      );
    case 'event':
      return (
        <>
          {renderField('title', action.title)}
          <EventTimeFields action={action} onChange={onChange} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
