import {useTranslation} from 'react-i18next';
import {useTimecard} from '@api/timecards';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {Card} from '@components/cards/Card';
import {DailyBarChart} from '@components/display/DailyBarChart';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {TwoColumns} from '@components/layout/TwoColumns';
import {ROUTES} from '@constants/routes';
import {useDetailLayout} from '@hooks/useDetailLayout';
import {ApprovalActions} from './ApprovalActions';
import {ApprovalBanner} from './ApprovalBanner';
import {DaysCard} from './DaysCard';
import {ExceptionsCard} from './ExceptionsCard';
import {JobHoursCard} from './JobHoursCard';
import {PayPeriodSwitcher} from './PayPeriodSwitcher';
import {PayTotals} from './PayTotals';
import {UnsyncedDevicesCard} from './UnsyncedDevicesCard';
import {useSelectedPeriod} from './useSelectedPeriod';

/** The route parameters are `associate` ({id, displayName}) and `date`. */
export function TimecardDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {hasColumns, maxWidth} = useDetailLayout();
  const {associate} = route.params;
  const period = useSelectedPeriod();
  const timecardQuery = useTimecard(associate.id, period.range);
  const query = period.getDisplayedQuery(timecardQuery);
  const timecard = timecardQuery.data;

  return (
    <Screen
      title={associate.displayName}
      maxWidth={maxWidth}
      actions={
        <HeaderAction
          icon="export-variant"
          label={t('timecards.export.title')}
          onPress={() =>
            navigation.navigate(ROUTES.timecardExport, {
              associate,
              date: period.range?.rangeStart,
            })
          }
        />
      }
      footer={
        timecard &&
        timecard.approvalStatus !== 'empty' && (
          <ApprovalActions timecard={timecard} />
        )
      }>
      <ScrollContent query={query} maxWidth={maxWidth}>
        <PayPeriodSwitcher period={period} />
        <QueryContent query={query}>
          {() => <TimecardCards timecard={timecard} hasColumns={hasColumns} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function TimecardCards({timecard, hasColumns}) {
  const overview = (
    <>
      <ApprovalBanner timecard={timecard} />
      <Card>
        <PayTotals totals={timecard} />
        {timecard.workedSeconds > 0 && (
          <DailyBarChart days={timecard.dailyTotals} />
        )}
      </Card>
      <ExceptionsCard timecard={timecard} />
    </>
  );
  const details = (
    <>
      <JobHoursCard timecard={timecard} />
      <UnsyncedDevicesCard devices={timecard.unsyncedDevices} />
    </>
  );
  return (
    <TwoColumns
      isSideBySide={hasColumns}
      left={
        <>
          {overview}
          {hasColumns && details}
        </>
      }
      right={
        <>
          <DaysCard timecard={timecard} />
          {!hasColumns && details}
        </>
      }
    />
  );
}
