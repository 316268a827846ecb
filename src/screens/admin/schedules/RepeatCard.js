import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {SwitchField} from '@components/inputs/SwitchField';
import {buildSeriesDefaults} from './shiftForm';
import {WeekdayField} from './WeekdayField';

export function RepeatCard({form}) {
  const {t} = useTranslation();
  const {values} = form;

  function setRepeating(isRepeating) {
    const defaults = !values.untilDate && buildSeriesDefaults(values.date);
    form.setValues({...values, ...defaults, isRepeating});
  }

  return (
    <Card>
      <SwitchField
        label={t('schedules.repeat.title')}
        hint={t('schedules.repeat.hint')}
        value={values.isRepeating}
        onChange={setRepeating}
      />
      {values.isRepeating && (
        <>
          <WeekdayField
            label={t('schedules.repeat.weekdays')}
            {...form.getInputProps('weekdays')}
          />
          <DateTimeField
            mode="date"
            label={t('schedules.repeat.until')}
            {...form.getInputProps('untilDate')}
          />
        </>
      )}
    </Card>
  );
}
