import {useTranslation} from 'react-i18next';
import {useLateShifts} from '@api/dashboard';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {EmptyState} from '@components/feedback/EmptyState';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {SIZES} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {joinDetails} from '@utils/joinDetails';
import {getClockInDestination} from './attentionItems';

export function LateAssociatesScreen({navigation}) {
  const {t} = useTranslation();
  const {formatShiftTimes} = useFormatters();
  const query = useLateShifts();
  return (
    <Screen title={t('dashboard.counts.lateCount')} maxWidth={SIZES.form}>
      <PagedList
        query={query}
        maxWidth={SIZES.form}
        header={
          query.data?.length > 0 && (
            <AppText color="secondaryText">{t('dashboard.late.hint')}</AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="account-check-outline"
            tone="success"
            title={t('dashboard.late.emptyTitle')}
            message={t('dashboard.late.emptyMessage')}
          />
        }
        renderRow={shift => (
          <ListRow
            leading={<Avatar name={shift.associate.displayName} />}
            title={shift.associate.displayName}
            subtitle={joinDetails([formatShiftTimes(shift), shift.job?.name])}
            onPress={() => navigation.navigate(...getClockInDestination(shift))}
          />
        )}
      />
    </Screen>
  );
}
