import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {ScrollView} from 'react-native';
import {Button} from '@components/buttons/Button';
import {SaveErrorBanner} from '@components/feedback/SaveErrorBanner';
import {TextField} from '@components/inputs/TextField';
import {Sheet} from '@components/sheets/Sheet';
import {useApiForm} from '@hooks/useApiForm';
import {buildFieldSchema} from '@utils/fieldSchemas';

/** Edits the name of a tablet or a site. `fieldPath` selects the server's rule for it. */
export function NameSheet({
  title,
  hint,
  initialName = '',
  fieldPath,
  onSave,
  onClose,
}) {
  const {t} = useTranslation();
  const form = useApiForm({
    initialValues: {name: initialName},
    validationSchema: yup.object({name: buildFieldSchema(t, fieldPath)}),
    fieldsByErrorCode: {site_name_in_use: 'name'},
    async onSubmit({name}) {
      await onSave(name);
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          label={t('devices.name')}
          hint={hint}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('name')}
        />
      </ScrollView>
      <SaveErrorBanner form={form} />
    </Sheet>
  );
}
