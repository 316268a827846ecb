import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useAccount, useDeleteAdmin, useSaveAdmin} from '@api/accounts';
import {DestructiveButton} from '@components/buttons/DestructiveButton';
import {Card} from '@components/cards/Card';
import {EmailField} from '@components/inputs/EmailField';
import {PasswordField} from '@components/inputs/PasswordField';
import {FormScreen} from '@components/layout/FormScreen';
import {OptionRow} from '@components/sheets/OptionRow';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {buildFieldSchema} from '@utils/fieldSchemas';

const ROLES = ['admin', 'owner'];

function buildCredentialsSchema(t) {
  return yup.object({
    email: buildFieldSchema(t, 'AdminCreate.email', t('validation.email')),
    password: buildFieldSchema(t, 'AdminCreate.password'),
  });
}

/** Edits the route parameter `admin`, or adds an administrator without it. */
export function AdministratorEditorScreen({route}) {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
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
      closeWithToast(
        t(`accounts.editor.${admin ? 'saved' : 'added'}`, {email}),
      );
    },
  });

  async function removeAdmin() {
    await deleteAdmin.mutateAsync(admin.id);
    closeWithToast(t('accounts.removal.removed', {email: admin.email}));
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
        <DestructiveButton
          icon="account-remove-outline"
          label={t('accounts.removal.action')}
          title={t('accounts.removal.title')}
          message={t(
            `accounts.removal.${admin.id === account.id ? 'ownMessage' : 'message'}`,
            {email: admin.email},
          )}
          confirmLabel={t('accounts.removal.confirm')}
          isLoading={deleteAdmin.isPending}
          onConfirm={removeAdmin}
        />
      )}
    </FormScreen>
  );
}
