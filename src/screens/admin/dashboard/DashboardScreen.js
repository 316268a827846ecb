import {useTranslation} from 'react-i18next';
import {useDashboard} from '@api/dashboard';
import {Pill} from '@components/display/Pill';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {TwoColumns} from '@components/layout/TwoColumns';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useFormatters} from '@hooks/useFormatters';
import {useLayout} from '@hooks/useLayout';
import {useIsLive} from '@providers/LiveUpdatesProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {AttentionCard} from './AttentionCard';
import {LatestPunchesCard} from './LatestPunchesCard';
import {SetupChecklist} from './SetupChecklist';
import {StatCards} from './StatCards';

const MINUTE_MS = 60_000;
const MIN_TWO_COLUMN_WIDTH = 1080;

export function DashboardScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLongDate, formatTime} = useFormatters();
  const hasTwoColumns = useLayout().width >= MIN_TWO_COLUMN_WIDTH;
  const now = useCurrentTime(MINUTE_MS);
  const query = useDashboard();
  const isLive = useIsLive() && !query.isError;

  function renderDashboard(dashboard) {
    if (!dashboard.setup.hasPunch) {
      return <SetupChecklist setup={dashboard.setup} />;
    }
    const fillStyle = hasTwoColumns && styles.fill;
    return (
      <>
        <StatCards counts={dashboard.counts} isSingleRow={hasTwoColumns} />
        <TwoColumns
          isSideBySide={hasTwoColumns}
          style={fillStyle}
          left={<AttentionCard dashboard={dashboard} style={fillStyle} />}
          right={
            <LatestPunchesCard
              punches={dashboard.latestPunches}
              style={fillStyle}
            />
          }
        />
      </>
    );
  }

  return (
    <Screen
      title={t('tabs.Dashboard')}
      subtitle={`${formatLongDate(now)} · ${formatTime(now)}`}
      actions={
        <Pill
          hasDot
          label={t(isLive ? 'dashboard.live' : 'dashboard.notLive')}
          tone={isLive ? 'success' : 'neutral'}
        />
      }>
      <ScrollContent query={query}>
        <QueryContent query={query}>{renderDashboard}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({fill: {flexGrow: 1}}));
