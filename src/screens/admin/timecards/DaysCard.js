import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Pill} from '@components/display/Pill';
import {useFormatters} from '@hooks/useFormatters';
import {formatHoursMinutes} from '@utils/durations';
import {DaySheet} from './DaySheet';
import {formatShiftOnDate, listTimecardDays} from './timecardDays';

/** A line may break after a dash, unless a word joiner (U+2060) follows it. */
function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0').replaceAll('–', '–\u2060');
}

/** @param {{timecard: import('@api/timecards').TimecardDetail}} props */
export function DaysCard({timecard}) {
  const {t} = useTranslation();
  const today = useFormatters().getLocalDate(Date.now());
  const [selectedDate, setSelectedDate] = useState(null);
  const days = listTimecardDays(timecard, today);
  const selectedDay = days.find(day => day.date === selectedDate);
  if (days.length === 0) {
    return null;
  }
  return (
    <Card hasRows title={t('timecards.days.title')}>
      {days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          today={today}
          onPress={() => setSelectedDate(day.date)}
        />
      ))}
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          associate={timecard.associate}
          canAddPunch={selectedDate <= today}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Card>
  );
}

function DayRow({day, today, onPress}) {
  const {t} = useTranslation();
  const {formatDate, formatShiftTimes, formatTime} = useFormatters();
  const {date, shifts, scheduledShifts, workedSeconds} = day;
  const isCorrected = shifts.some(shift =>
    shift.punches.some(punch => punch.isCorrected && punch.date === date),
  );
  const isClockOutMissing = shifts.some(
    shift => shift.status === 'missing_clock_out',
  );
  const shiftColor = shifts.length > 0 ? 'text' : 'secondaryText';
  const workedTimes = shifts.map(shift =>
    formatShiftOnDate(t, formatTime, shift, date, today),
  );
  if (shifts.length === 0 && date <= today) {
    workedTimes.push(t('timecards.days.noPunches'));
  }
  return (
    <ListRow
      hasDivider
      title={formatDate(date)}
      pill={
        isCorrected && (
          <Pill label={t('timecards.days.corrected')} tone="info" />
        )
      }
      trailing={
        <AppText
          variant="button"
          color={workedSeconds > 0 ? 'text' : 'secondaryText'}>
          {workedSeconds > 0 ? formatHoursMinutes(workedSeconds) : '–'}
        </AppText>
      }
      onPress={onPress}>
      {workedTimes.length > 0 && (
        <AppText
          variant="caption"
          color={isClockOutMissing ? 'danger' : shiftColor}>
          {workedTimes.join('\n')}
        </AppText>
      )}
      {scheduledShifts.map(shift => (
        <AppText key={shift.id} variant="caption" color="secondaryText">
          {t('timecards.days.scheduled', {
            times: preventLineBreaks(formatShiftTimes(shift)),
          })}
        </AppText>
      ))}
    </ListRow>
  );
}
