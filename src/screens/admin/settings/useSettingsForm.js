import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import * as yup from 'yup';
import {useSaveSettings, useSettings} from '@api/settings';
import {useApiForm} from '@hooks/useApiForm';
import {useToast} from '@providers/ToastProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';

/**
 * A form over the organization's settings. It sends only the changed fields,
 * so that it keeps what another administrator saved in the meantime.
 *
 * @param {string[]} textFieldNames The fields that are typed and need validation.
 */
export function useSettingsForm(textFieldNames) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveSettings = useSaveSettings();
  const [initialValues] = useState(useSettings().data);
  const validationSchema = yup.object(
    Object.fromEntries(
      textFieldNames.map(name => [
        name,
        buildFieldSchema(t, `SettingsUpdate.${name}`),
      ]),
    ),
  );

  const form = useApiForm({
    initialValues,
    validationSchema,
    async onSubmit(values) {
      const changes = Object.entries(validationSchema.cast(values)).filter(
        ([name, value]) => value !== initialValues[name],
      );
      await saveSettings.mutateAsync(Object.fromEntries(changes));
      showToast(t('settings.saved'));
      navigation.goBack();
    },
  });

  /** Returns getInputProps with the setting's label and hint. */
  const getSettingProps = name => ({
    label: t(`settings.fields.${name}.label`),
    hint: t(`settings.fields.${name}.hint`),
    ...form.getInputProps(name),
  });

  // An invalid field can be scrolled out of view, so the footer says so too.
  const isRefused = form.submitCount > 0 && !form.isValid;
  const submitError = isRefused
    ? t('errors.validation_failed')
    : form.submitError;

  return {...form, getSettingProps, submitError};
}
