import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useEditPunch} from '@api/punches';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {useFormatters} from '@hooks/useFormatters';
import {useConfirm} from '@providers/ConfirmProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {formatPunch} from './punchText';

const MAX_LISTED_PUNCH_COUNT = 4;

/**
 * A useApiForm with a required `reason`, which corrects the punch `punchId` or
 * adds one. buildBody(values) returns the other fields of the request.
 */
export function usePunchForm({
  punchId,
  initialValues,
  fieldSchemas,
  buildBody,
  successMessage,
}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const closeWithToast = useCloseWithToast();
  const requestConfirmation = useConfirm();
  const editPunch = useEditPunch();

  function confirmRejections(punches) {
    const lines = punches
      .slice(0, MAX_LISTED_PUNCH_COUNT)
      .map(punch => formatPunch(t, formatters, punch));
    const count = punches.length;
    return requestConfirmation({
      icon: 'alert-outline',
      title: t('punches.rejections.title', {count}),
      message: [...lines, '', t('punches.rejections.message', {count})].join(
        '\n',
      ),
      confirmLabel: t('punches.rejections.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  function describeError({code, details}) {
    const conflictingPunch = details?.conflictingPunch;
    if (conflictingPunch === undefined) {
      return undefined;
    }
    return conflictingPunch
      ? t(`punches.conflicts.${code}`, {
          previous: formatPunch(t, formatters, conflictingPunch),
        })
      : t('punches.conflicts.noClockIn');
  }

  return useApiForm({
    initialValues: {...initialValues, reason: ''},
    validationSchema: yup.object({
      ...fieldSchemas,
      reason: buildFieldSchema(t, 'PunchCorrection.reason'),
    }),
    fieldsByErrorCode: {punch_in_future: 'time'},
    describeError,
    async onSubmit(values) {
      const body = {...buildBody(values), reason: values.reason};
      if (await editPunch.mutateAsync({punchId, body, confirmRejections})) {
        closeWithToast(successMessage);
      }
    },
  });
}
