import {useTranslation} from 'react-i18next';
import {ChipField} from '@components/inputs/ChipField';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {getTimeZoneLabel} from '@components/inputs/TimeZoneField';
import {Row} from '@components/layout/Row';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {listInstants} from './punchTimes';

export function PunchTimeFields({form}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {timeZone} = useFormatters();
  const isRepeatedTime = listInstants(form.values, timeZone).length > 1;
  return (
    <>
      <Row style={styles.row}>
        <DateTimeField
          mode="date"
          style={styles.date}
          hint={t('punches.editor.timeHint', {
            zone: getTimeZoneLabel(timeZone),
          })}
          label={t('punches.editor.date')}
          {...form.getInputProps('date')}
        />
        <DateTimeField
          mode="time"
          label={t('punches.editor.time')}
          style={styles.time}
          {...form.getInputProps('time')}
        />
      </Row>
      {isRepeatedTime && (
        <ChipField
          label={t('punches.editor.repeatedTime')}
          options={[
            {value: 0, label: t('punches.editor.beforeClockChange')},
            {value: 1, label: t('punches.editor.afterClockChange')},
          ]}
          {...form.getInputProps('occurrenceIndex')}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  row: {alignItems: 'flex-start'},
  date: {flex: 5},
  time: {flex: 4},
}));
