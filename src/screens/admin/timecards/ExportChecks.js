import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {Banner} from '@components/feedback/Banner';
import {useOpenTab} from '@hooks/useOpenTab';
import {ROUTES} from '@constants/routes';
import {UnsyncedDevicesCard} from './UnsyncedDevicesCard';

// `name` is a count in the summary, and `filter` lists those timecards.
const CHECKS = [
  {
    name: 'withExceptionsCount',
    icon: 'alert-circle-outline',
    tone: 'danger',
    filter: 'exceptions',
  },
  {
    name: 'changedCount',
    icon: 'history',
    tone: 'warning',
    filter: 'unapproved',
  },
  {
    name: 'unapprovedCount',
    icon: 'file-clock-outline',
    tone: 'warning',
    filter: 'unapproved',
  },
  {name: 'inProgressCount', icon: 'progress-clock', tone: 'info'},
];

/**
 * What is unapproved or incomplete, for everyone or for `associate`.
 *
 * @param {{summary: import('@api/timecards').TimecardSummary}} props
 */
export function ExportChecks({summary, associate}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasEnded, rangeStart, unsyncedDevices} = summary;
  const failedChecks = CHECKS.filter(({name}) => summary[name] > 0);
  const hasWarnings = failedChecks.length > 0 || !hasEnded;

  function openTimecards(filter) {
    if (associate) {
      navigation.popTo(ROUTES.timecardDetail, {associate, date: rangeStart});
    } else {
      openTab(ROUTES.timecards, {filter, date: rangeStart});
    }
  }

  if (!hasWarnings && unsyncedDevices.length === 0) {
    return summary.approvedCount > 0 ? (
      <Banner tone="success" message={t('timecards.checks.ready')} />
    ) : (
      <Banner message={t('timecards.checks.noHours')} />
    );
  }
  return (
    <>
      {hasWarnings && (
        <Card hasRows title={t('timecards.checks.title')}>
          {failedChecks.map(({name, icon, tone, filter}) => (
            <ListRow
              key={name}
              hasDivider
              leading={<IconChip icon={icon} tone={tone} size={32} />}
              title={t(`timecards.checks.${name}`, {count: summary[name]})}
              onPress={filter && (() => openTimecards(filter))}
            />
          ))}
          {!hasEnded && (
            <ListRow
              hasDivider
              leading={<IconChip icon="calendar-clock-outline" size={32} />}
              title={t('timecards.checks.notEnded')}
            />
          )}
        </Card>
      )}
      <UnsyncedDevicesCard devices={unsyncedDevices} />
    </>
  );
}
