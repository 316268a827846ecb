import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDashboard} from '@api/dashboard';
import {Pill} from '@components/display/Pill';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SPACING} from '@constants/theme';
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
const TWO_COLUMN_MIN_WIDTH = 1080;

export function DashboardScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLongDate, formatTime} = useFormatters();
  const hasTwoColumns = useLayout().width >= TWO_COLUMN_MIN_WIDTH;
  const now = useCurrentTime(MINUTE_MS);
  const query = useDashboard();
  const isLive = useIsLive() && !query.isError;

  function renderDashboard(dashboard) {
    if (!dashboard.setup.hasPunch) {
      return <SetupChecklist setup={dashboard.setup} />;
    }
    const cardStyle = hasTwoColumns && styles.column;
    return (
      <>
        <StatCards counts={dashboard.counts} isSingleRow={hasTwoColumns} />
        <View style={[styles.cards, hasTwoColumns && styles.columns]}>
          <AttentionCard dashboard={dashboard} style={cardStyle} />
          <LatestPunchesCard
            punches={dashboard.latestPunches}
            style={cardStyle}
          />
        </View>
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

const useStyles = createStyleHook(() => ({
  cards: {gap: SPACING.lg},
  columns: {flexGrow: 1, flexDirection: 'row'},
  column: {flex: 1},
}));
