import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmailField} from '@components/inputs/EmailField';
import {SwitchField} from '@components/inputs/SwitchField';
import {TextField} from '@components/inputs/TextField';
import {BadgeField} from './BadgeField';

/** No field submits on Enter, because a card reader ends each read with it. */
export function AssociateFields({form}) {
  const {t} = useTranslation();
  return (
    <Card>
      <TextField
        label={t('associates.editor.name')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getInputProps('displayName')}
      />
      <BadgeField {...form.getInputProps('badgeId')} />
      <EmailField
        label={t('common.optional', {label: t('common.email')})}
        hint={t('associates.editor.emailHint')}
        {...form.getInputProps('email')}
      />
      <TextField
        label={t('common.optional', {
          label: t('associates.editor.payrollId'),
        })}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getInputProps('payrollId')}
      />
      <SwitchField
        label={t('associates.editor.active')}
        hint={t('associates.editor.activeHint')}
        {...form.getInputProps('active')}
      />
    </Card>
  );
}
