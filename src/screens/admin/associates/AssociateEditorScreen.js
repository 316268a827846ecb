import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useDeleteAssociate, useSaveAssociate} from '@api/associates';
import {DestructiveButton} from '@components/buttons/DestructiveButton';
import {FormScreen} from '@components/layout/FormScreen';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {pickChangedFields} from '@utils/pickChangedFields';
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
export function AssociateEditorScreen({route}) {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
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
    async onSubmit({isReactivating, ...values}) {
      const body = {
        ...values,
        email: values.email.trim() || null,
        payrollId: values.payrollId.trim() || null,
      };
      const {displayName} = await saveAssociate.mutateAsync({
        ...pickChangedFields(body, associate),
        // The associate can have been deactivated after this screen opened.
        ...(isReactivating && {active: values.active}),
        id: associate?.id,
      });
      closeWithToast(t('associates.editor.saved', {name: displayName}));
    },
  });

  async function reactivateAssociate() {
    await form.setValues({...form.values, active: true, isReactivating: true});
    form.submitForm();
  }

  async function removeAssociate() {
    const {deleted} = await deleteAssociate.mutateAsync(associate.id);
    const outcome = deleted ? 'deleted' : 'deactivated';
    closeWithToast(
      t(`associates.deletion.${outcome}`, {name: associate.displayName}),
    );
  }

  const hasPunches = Boolean(associate?.lastPunchTime);
  const removalKey = `associates.${hasPunches ? 'deactivation' : 'deletion'}`;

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
      {associate && (associate.active || !hasPunches) && (
        <DestructiveButton
          icon={hasPunches ? 'account-off-outline' : undefined}
          label={t(`${removalKey}.action`)}
          title={t(`${removalKey}.title`, {name: associate.displayName})}
          message={t(`${removalKey}.message`)}
          confirmLabel={t(
            hasPunches ? 'associates.deactivation.confirm' : 'common.delete',
          )}
          isLoading={deleteAssociate.isPending}
          onConfirm={removeAssociate}
        />
      )}
    </FormScreen>
  );
}
