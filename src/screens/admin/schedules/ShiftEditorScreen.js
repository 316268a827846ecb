import {useTranslation} from 'react-i18next';
import {useCreateShiftSeries, useDeleteShift, useSaveShift} from '@api/shifts';
import {DestructiveButton} from '@components/buttons/DestructiveButton';
import {FormScreen} from '@components/layout/FormScreen';
import {ROUTES} from '@constants/routes';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {useFormatters} from '@hooks/useFormatters';
import {useOpenTab} from '@hooks/useOpenTab';
import {useToast} from '@providers/ToastProvider';
import {pickChangedFields} from '@utils/pickChangedFields';
import {countSeriesShifts} from './calendar';
import {RepeatCard} from './RepeatCard';
import {ShiftCard} from './ShiftCard';
import {
  buildInitialValues,
  buildShift,
  buildValidationSchema,
  isSeriesRangeValid,
} from './shiftForm';
import {useWeek} from './useWeek';

/**
 * Edits the route parameter `shift` of `associate`. Without `shift`, it creates
 * one; `associate` and `date` are then optional initial values.
 */
export function ShiftEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatDate, formatShiftTimes} = useFormatters();
  const showToast = useToast();
  const closeWithToast = useCloseWithToast();
  const openTab = useOpenTab();
  const saveShift = useSaveShift();
  const createSeries = useCreateShiftSeries();
  const deleteShift = useDeleteShift();
  const {shift, associate, date} = route.params ?? {};
  const {selectedDate} = useWeek(date);
  const describeShift = times => ({
    date: formatDate(times.date),
    times: formatShiftTimes(times),
  });

  const form = useApiForm({
    initialValues: buildInitialValues({shift, associate, date: selectedDate}),
    validationSchema: buildValidationSchema(t),
    fieldsByErrorCode: {
      shift_associate_inactive: 'associate',
      shift_job_inactive: 'jobId',
    },
    describeError: error =>
      error.code === 'shift_overlap'
        ? t(
            'schedules.editor.overlap',
            describeShift(error.details.conflictingShift),
          )
        : undefined,
    async onSubmit({isRepeating, weekdays, untilDate, ...values}) {
      const body = buildShift(values);
      if (isRepeating) {
        const {createdCount} = await createSeries.mutateAsync({
          ...body,
          weekdays,
          untilDate,
        });
        showToast(t('schedules.repeat.saved', {count: createdCount}));
      } else {
        await saveShift.mutateAsync({
          ...pickChangedFields(body, shift),
          id: shift?.id,
        });
        showToast(t('schedules.editor.saved'));
      }
      if (navigation.isFocused()) {
        openTab(ROUTES.schedules, {date: values.date});
      }
    },
  });

  async function removeShift() {
    await deleteShift.mutateAsync(shift.id);
    closeWithToast(t('schedules.deletion.deleted'));
  }

  const seriesCount =
    form.values.isRepeating && isSeriesRangeValid(form.values)
      ? countSeriesShifts(form.values)
      : 0;
  return (
    <FormScreen
      title={t(shift ? 'schedules.editor.title' : 'schedules.editor.newTitle')}
      form={form}
      submitLabel={
        seriesCount > 0
          ? t('schedules.repeat.submit', {count: seriesCount})
          : undefined
      }
      isClosing={deleteShift.isPending || deleteShift.isSuccess}>
      <ShiftCard form={form} />
      {shift ? (
        <DestructiveButton
          label={t('schedules.deletion.action')}
          title={t('schedules.deletion.title')}
          message={t('schedules.deletion.message', {
            name: associate.displayName,
            ...describeShift(shift),
          })}
          isLoading={deleteShift.isPending}
          onConfirm={removeShift}
        />
      ) : (
        <RepeatCard form={form} />
      )}
    </FormScreen>
  );
}
