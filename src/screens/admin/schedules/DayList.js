import {useTranslation} from 'react-i18next';
import {useShifts} from '@api/shifts';
import {Button} from '@components/buttons/Button';
import {ListRow} from '@components/cards/ListRow';
import {RowNote} from '@components/cards/RowNote';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {EmptyState} from '@components/feedback/EmptyState';
import {PagedList} from '@components/layout/PagedList';
import {useFormatters} from '@hooks/useFormatters';
import {joinDetails} from '@utils/joinDetails';
import {isOvernight, sumShiftHours} from './calendar';

export function DayList({date, search, header, onOpenEditor}) {
  const {t} = useTranslation();
  const {formatDate, formatShiftTimes, timeZone} = useFormatters();
  const query = useShifts({rangeStart: date, rangeEnd: date, search});

  const renderShift = shift => (
    <ListRow
      leading={<Avatar name={shift.associate.displayName} />}
      title={shift.associate.displayName}
      subtitle={joinDetails([formatShiftTimes(shift), shift.job?.name])}
      trailing={
        <AppText variant="label">
          {t('schedules.hours', {hours: sumShiftHours([shift], timeZone)})}
        </AppText>
      }
      hasChevron={false}
      onPress={() => onOpenEditor({shift, associate: shift.associate})}>
      {isOvernight(shift) && (
        <RowNote icon="weather-night" text={t('schedules.overnight')} />
      )}
    </ListRow>
  );

  return (
    <PagedList
      query={query}
      header={header}
      renderRow={renderShift}
      emptyState={
        <EmptyState
          icon={search ? 'magnify' : 'calendar-blank-outline'}
          title={t(search ? 'common.noMatches' : 'schedules.emptyDay.title')}
          message={t(
            search
              ? 'schedules.emptyDay.searchMessage'
              : 'schedules.emptyDay.message',
            {date: formatDate(date)},
          )}>
          <Button
            label={t('schedules.emptyDay.action')}
            onPress={() => onOpenEditor()}
          />
        </EmptyState>
      }
    />
  );
}
