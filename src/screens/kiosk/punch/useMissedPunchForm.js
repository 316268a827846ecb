import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {
  findReportedTimeError,
  listReportableDates,
  parseTimeDigits,
} from '@kiosk/missedPunch';
import {useKiosk} from '@providers/KioskProvider';

/** The type, date and time of a reported punch. `error` is null until a submission. */
export function useMissedPunchForm({types, lastPunchTime, onSubmit}) {
  const {i18n} = useTranslation();
  const {getLocalDate, getInstant} = useFormatters();
  const time = useKiosk().runtime.clock.getTime();
  const [chosenType, setType] = useState(null);
  const [chosenDate, setDate] = useState(null);
  const [timeInput, setTimeInput] = useState({digits: '', meridiem: null});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const type = types.includes(chosenType) ? chosenType : types[0];
  const today = getLocalDate(time);
  const lastPunchDate = lastPunchTime && getLocalDate(lastPunchTime);
  const dates = listReportableDates(type, lastPunchDate, today);
  const defaultDate = type === 'in' ? today : lastPunchDate;
  const date = dates.includes(chosenDate) ? chosenDate : defaultDate;
  const isTwelveHourClock = i18n.language === 'en';
  const {digits, meridiem} = timeInput;
  const localTime = parseTimeDigits(digits, meridiem, isTwelveHourClock);
  const reportedTime = localTime && getInstant(date, localTime);
  const error = reportedTime
    ? findReportedTimeError(reportedTime, lastPunchTime, time)
    : 'incomplete';

  function submitForm() {
    setIsSubmitted(true);
    if (!error) {
      onSubmit(type, reportedTime);
    }
  }

  return {
    type,
    setType,
    today,
    dates,
    date,
    setDate,
    timeProps: {value: timeInput, onChange: setTimeInput, isTwelveHourClock},
    error: isSubmitted ? error : null,
    submitForm,
  };
}
