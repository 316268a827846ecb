import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useDeleteAssociate, useSaveAssociate} from '@api/associates';
import {Button} from '@components/buttons/Button';
import {FormScreen} from '@components/layout/FormScreen';
import {useApiForm} from '@hooks/useApiForm';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useToast} from '@providers/ToastProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {AssociateFields} from './AssociateFields';
import {AssociateStatusCard} from './AssociateStatusCard';
import {QrCodeCard} from './QrCodeCard';

function buildValidationSchema(t) {
  return yup.object({
    displayName: buildFieldSchema(t, 'AssociateCreate.displayName'),
    badgeId: buildFieldSchema(
      t,
      'AssociateCreate.badgeId',
      t('associates.editor.badgePattern'),
    ),
    email: buildFieldSchema(t, 'AssociateCreate.email', t('validation.email')),
    payrollId: buildFieldSchema(t, 'AssociateCreate.payrollId'),
  });
}

/** Edits the route parameter `associate`, or creates an associate without it. */
export function AssociateEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const saveAssociate = useSaveAssociate();
  const deleteAssociate = useDeleteAssociate();
  const associate = route.params?.associate;

  const form = useApiForm({
    initialValues: {
      displayName: associate?.displayName ?? '',
      badgeId: associate?.badgeId ?? '',
      email: associate?.email ?? '',
      payrollId: associate?.payrollId ?? '',
      active: associate?.active ?? true,
    },
    validationSchema: buildValidationSchema(t),
    fieldsByErrorCode: {badge_in_use: 'badgeId'},
    async onSubmit(values) {
      const {displayName} = await saveAssociate.mutateAsync({
        ...values,
        id: associate?.id,
        email: values.email.trim() || null,
        payrollId: values.payrollId.trim() || null,
      });
      showToast(t('associates.editor.saved', {name: displayName}));
      navigation.goBack();
    },
  });

  async function reactivateAssociate() {
    await form.setFieldValue('active', true);
    form.submitForm();
  }

  function confirmDeletion() {
    const name = associate.displayName;
    runConfirmedAction(
      {
        icon: 'trash-can-outline',
        title: t('associates.deletion.title', {name}),
        message: t('associates.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      async () => {
        const {deleted} = await deleteAssociate.mutateAsync(associate.id);
        const outcome = deleted ? 'deleted' : 'deactivated';
        showToast(t(`associates.deletion.${outcome}`, {name}));
        navigation.goBack();
      },
    );
  }

  return (
    <FormScreen
      title={associate?.displayName ?? t('associates.editor.newTitle')}
      form={form}
      isClosing={deleteAssociate.isPending || deleteAssociate.isSuccess}>
      {associate && (
        <AssociateStatusCard
          associate={associate}
          isSaving={form.isSubmitting}
          onReactivate={reactivateAssociate}
        />
      )}
      <AssociateFields form={form} />
      {associate && <QrCodeCard associate={associate} />}
      {associate && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('associates.deletion.action')}
          isLoading={deleteAssociate.isPending}
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
