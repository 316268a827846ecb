import {useTranslation} from 'react-i18next';
import {TextField} from '@components/inputs/TextField';

export function ReasonField({form}) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('punches.editor.reason')}
      hint={t('punches.editor.reasonHint')}
      multiline
      {...form.getInputProps('reason')}
    />
  );
}
