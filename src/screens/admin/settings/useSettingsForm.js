import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useSaveSettings, useSettings} from '@api/settings';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {pickChangedFields} from '@utils/pickChangedFields';

/**
 * A form over the organization's settings, which sends only the changed fields.
 *
 * @param {string[]} textFieldNames The fields that are typed and need validation.
 * @param {Record<string, yup.Schema>} [otherSchemas] By field name.
 */
export function useSettingsForm(textFieldNames, otherSchemas) {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
  const saveSettings = useSaveSettings();
  const [initialValues] = useState(useSettings().data);
  const textSchemas = textFieldNames.map(name => [
    name,
    buildFieldSchema(t, `SettingsUpdate.${name}`),
  ]);
  const validationSchema = yup.object({
    ...Object.fromEntries(textSchemas),
    ...otherSchemas,
  });

  const form = useApiForm({
    initialValues,
    validationSchema,
    async onSubmit(values) {
      await saveSettings.mutateAsync(
        pickChangedFields(validationSchema.cast(values), initialValues),
      );
      closeWithToast(t('settings.saved'));
    },
  });

  /** Returns getInputProps with the setting's label and hint. */
  const getSettingProps = name => ({
    label: t(`settings.fields.${name}.label`),
    hint: t(`settings.fields.${name}.hint`),
    ...form.getInputProps(name),
  });

  return {...form, getSettingProps};
}
