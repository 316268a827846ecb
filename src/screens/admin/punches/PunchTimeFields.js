import {useTranslation} from 'react-i18next';
import {ChipField} from '@components/inputs/ChipField';
import {DateTimeField} from '@components/inputs/DateTimeField';
import {getTimeZoneLabel} from '@components/inputs/TimeZoneField';
import {TwoColumns} from '@components/layout/TwoColumns';
import {useFormatters} from '@hooks/useFormatters';
import {useLayout} from '@hooks/useLayout';
import {listInstants} from './punchTimes';

export function PunchTimeFields({form}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {timeZone} = useFormatters();
  const isRepeatedTime = listInstants(form.values, timeZone).length > 1;
  return (
    <>
      <TwoColumns
        isSideBySide={isWide}
        left={
          <DateTimeField
            mode="date"
            label={t('punches.editor.date')}
            {...form.getInputProps('date')}
          />
        }
        right={
          <DateTimeField
            mode="time"
            label={t('punches.editor.time')}
            hint={t('punches.editor.timeHint', {
              zone: getTimeZoneLabel(timeZone),
            })}
            {...form.getInputProps('time')}
          />
        }
      />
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
