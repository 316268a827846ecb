import {useTranslation} from 'react-i18next';
import {PeriodSwitcher} from '@components/inputs/PeriodSwitcher';
import {useFormatters} from '@hooks/useFormatters';
import {addDays} from '@utils/formatters';

/** `period` is from useSelectedPeriod. If it failed to load, both arrows return to today. */
export function PayPeriodSwitcher({period: {range, selectDate}, style}) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  return (
    <PeriodSwitcher
      label={
        range
          ? formatDateRange(range.rangeStart, range.rangeEnd)
          : t('timecards.settings.payPeriod')
      }
      previousLabel={t('timecards.previousPeriod')}
      nextLabel={t('timecards.nextPeriod')}
      onPrevious={() => selectDate(range && addDays(range.rangeStart, -1))}
      onNext={() => selectDate(range && addDays(range.rangeEnd, 1))}
      style={style}
    />
  );
}
