import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useAccount, useDeleteAdmin, useSaveAdmin} from '@api/accounts';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {EmailField} from '@components/inputs/EmailField';
import {PasswordField} from '@components/inputs/PasswordField';
import {FormScreen} from '@components/layout/FormScreen';
import {OptionRow} from '@components/sheets/OptionRow';
import {useApiForm} from '@hooks/useApiForm';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useToast} from '@providers/ToastProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';

const ROLES = ['admin', 'owner'];

function buildCredentialsSchema(t) {
  return yup.object({
    email: buildFieldSchema(t, 'AdminCreate.email', t('validation.email')),
    password: buildFieldSchema(t, 'AdminCreate.password'),
  });
}

/** Edits the route parameter `admin`, or adds an administrator without it. */
export function AdministratorEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const account = useAccount();
  const saveAdmin = useSaveAdmin();
  const deleteAdmin = useDeleteAdmin();
  const admin = route.params?.admin;

  const form = useApiForm({
    initialValues: admin
      ? {role: admin.role}
      : {email: '', password: '', role: 'admin'},
    validationSchema: admin ? undefined : buildCredentialsSchema(t),
    fieldsByErrorCode: {email_in_use: 'email'},
    async onSubmit(values) {
      const {email} = await saveAdmin.mutateAsync({...values, id: admin?.id});
      showToast(t(`accounts.editor.${admin ? 'saved' : 'added'}`, {email}));
      navigation.goBack();
    },
  });

  function confirmRemoval() {
    const {id, email} = admin;
    const messageKey = id === account.id ? 'ownMessage' : 'message';
    runConfirmedAction(
      {
        icon: 'account-remove-outline',
        title: t('accounts.removal.title'),
        message: t(`accounts.removal.${messageKey}`, {email}),
        confirmLabel: t('accounts.removal.confirm'),
        isDestructive: true,
      },
      async () => {
        await deleteAdmin.mutateAsync(id);
        showToast(t('accounts.removal.removed', {email}));
        navigation.goBack();
      },
    );
  }

  return (
    <FormScreen
      title={t(`accounts.editor.${admin ? 'title' : 'newTitle'}`)}
      subtitle={admin?.email}
      form={form}
      isClosing={deleteAdmin.isPending || deleteAdmin.isSuccess}>
      {!admin && (
        <Card>
          <EmailField autoComplete="off" {...form.getInputProps('email')} />
          <PasswordField
            label={t('accounts.editor.password')}
            hint={t('accounts.editor.passwordHint')}
            autoComplete="off"
            {...form.getInputProps('password')}
          />
        </Card>
      )}
      <Card hasRows title={t('accounts.editor.role')}>
        {ROLES.map(role => (
          <OptionRow
            key={role}
            title={t(`accounts.roles.${role}.label`)}
            subtitle={t(`accounts.roles.${role}.hint`)}
            isSelected={form.values.role === role}
            hasDivider
            onPress={() => form.setFieldValue('role', role)}
          />
        ))}
      </Card>
      {admin && (
        <Button
          variant="dangerOutline"
          icon="account-remove-outline"
          label={t('accounts.removal.action')}
          isLoading={deleteAdmin.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}
