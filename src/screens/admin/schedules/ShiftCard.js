import {useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AssociateField} from '@components/inputs/AssociateField';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {Field} from '@components/inputs/Field';
import {JobField} from '@components/inputs/JobField';
import {Row} from '@components/layout/Row';
import {useFormatters} from '@hooks/useFormatters';
import {isOvernight, sumShiftHours} from './calendar';

// The width in which "10:48 AM" fits on one line, at font scale 1.
const TIME_FIELD_WIDTH = 136;

export function ShiftCard({form}) {
  const {t} = useTranslation();
  const {timeZone} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const timeStyle = {flexGrow: 1, flexBasis: TIME_FIELD_WIDTH * fontScale};
  const {values} = form;
  const {error: endError, ...endProps} = form.getInputProps('end');
  const duration = t(
    isOvernight(values)
      ? 'schedules.editor.overnightDuration'
      : 'schedules.editor.duration',
    {hours: sumShiftHours([values], timeZone)},
  );
  return (
    <Card>
      <AssociateField
        label={t('schedules.editor.associate')}
        filter={{active: true}}
        {...form.getInputProps('associate')}
      />
      <DateTimeField
        mode="date"
        label={t(
          values.isRepeating
            ? 'schedules.repeat.from'
            : 'schedules.editor.date',
        )}
        {...form.getInputProps('date')}
      />
      <Field hint={duration} error={endError}>
        <Row isWrapping>
          <DateTimeField
            mode="time"
            label={t('schedules.editor.start')}
            style={timeStyle}
            {...form.getInputProps('start')}
          />
          <DateTimeField
            mode="time"
            label={t('schedules.editor.end')}
            style={timeStyle}
            {...endProps}
          />
        </Row>
      </Field>
      <JobField isOptional {...form.getInputProps('jobId')} />
    </Card>
  );
}
