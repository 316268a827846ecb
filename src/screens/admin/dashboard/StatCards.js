import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Touchable} from '@components/buttons/Touchable';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {ROUTES} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const STATS = [
  {
    name: 'workingCount',
    icon: 'account-check-outline',
    tone: 'success',
    destination: [ROUTES.associates, {filter: 'working'}],
  },
  {
    name: 'breakCount',
    icon: 'coffee-outline',
    tone: 'warning',
    destination: [ROUTES.associates, {filter: 'break'}],
  },
  {
    name: 'lateCount',
    icon: 'account-clock-outline',
    tone: 'info',
    destination: [ROUTES.lateAssociates],
  },
  {
    name: 'needsReviewCount',
    icon: 'flag-outline',
    tone: 'danger',
    destination: [ROUTES.punches, {filter: 'needsReview'}],
  },
];

export function StatCards({counts, isSingleRow}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function renderStat({name, icon, tone, destination}) {
    const label = t(`dashboard.counts.${name}`);
    const value = counts[name].toLocaleString(i18n.language);
    return (
      <Touchable
        key={name}
        aria-label={`${label}: ${value}`}
        style={isSingleRow ? styles.quarter : styles.half}
        onPress={() => navigation.navigate(...destination)}>
        <Card style={styles.card}>
          <View style={isSingleRow ? styles.stacked : styles.compact}>
            <IconChip icon={icon} tone={tone} />
            <View style={styles.text}>
              <AppText
                variant={isSingleRow ? 'body' : 'caption'}
                color="secondaryText">
                {label}
              </AppText>
              <AppText
                variant={isSingleRow ? 'display' : 'largeTitle'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {value}
              </AppText>
            </View>
          </View>
        </Card>
      </Touchable>
    );
  }

  return <View style={styles.grid}>{STATS.map(renderStat)}</View>;
}

const useStyles = createStyleHook(() => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg},
  quarter: {flex: 1},
  half: {flexGrow: 1, flexBasis: '40%'},
  card: {flexGrow: 1},
  stacked: {gap: SPACING.md, marginBottom: -SPACING.xs},
  compact: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flexShrink: 1},
}));
