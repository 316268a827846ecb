import {useTranslation} from 'react-i18next';
import {useCreateShiftSeries, useDeleteShift, useSaveShift} from '@api/shifts';
import {Button} from '@components/buttons/Button';
import {FormScreen} from '@components/layout/FormScreen';
import {ROUTES} from '@constants/routes';
import {useApiForm} from '@hooks/useApiForm';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useFormatters} from '@hooks/useFormatters';
import {useOpenTab} from '@hooks/useOpenTab';
import {useToast} from '@providers/ToastProvider';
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
  const openTab = useOpenTab();
  const runConfirmedAction = useConfirmedAction();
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
        await saveShift.mutateAsync({...body, id: shift?.id});
        showToast(t('schedules.editor.saved'));
      }
      openTab(ROUTES.schedules, {date: values.date});
    },
  });

  function confirmDeletion() {
    const name = associate.displayName;
    runConfirmedAction(
      {
        icon: 'trash-can-outline',
        title: t('schedules.deletion.title'),
        message: t('schedules.deletion.message', {
          name,
          ...describeShift(shift),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      async () => {
        await deleteShift.mutateAsync(shift.id);
        showToast(t('schedules.deletion.deleted'));
        navigation.goBack();
      },
    );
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
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('schedules.deletion.action')}
          isLoading={deleteShift.isPending}
          onPress={confirmDeletion}
        />
      ) : (
        <RepeatCard form={form} />
      )}
    </FormScreen>
  );
}
