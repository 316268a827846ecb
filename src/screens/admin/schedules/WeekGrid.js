import {useTranslation} from 'react-i18next';
import {useWeekSchedules} from '@api/shifts';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {PagedList} from '@components/layout/PagedList';
import {ROUTES} from '@constants/routes';
import {useOpenTab} from '@hooks/useOpenTab';
import {WeekGridRow} from './WeekGridRow';

export function WeekGrid({week, search, onOpenEditor}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const query = useWeekSchedules({weekStart: week.dates[0], search});
  const emptyState = search ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      message={t('schedules.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="calendar-account-outline"
      title={t('schedules.empty.title')}
      message={t('schedules.empty.message')}>
      <Button
        label={t('schedules.empty.action')}
        onPress={() => openTab(ROUTES.associates)}
      />
    </EmptyState>
  );
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      renderRow={schedule => (
        <WeekGridRow
          schedule={schedule}
          week={week}
          onOpenEditor={onOpenEditor}
        />
      )}
    />
  );
}
