import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Touchable} from '@components/buttons/Touchable';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Row} from '@components/layout/Row';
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
    const iconChip = <IconChip icon={icon} tone={tone} />;
    const labelText = <AppText color="secondaryText">{label}</AppText>;
    const valueText = (
      <AppText
        variant={isSingleRow ? 'display' : 'largeTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}>
        {value}
      </AppText>
    );
    return (
      <Touchable
        key={name}
        aria-label={`${label}: ${value}`}
        style={isSingleRow ? styles.quarter : styles.half}
        onPress={() => navigation.navigate(...destination)}>
        <Card style={styles.card}>
          {isSingleRow ? (
            <View style={styles.content}>
              {iconChip}
              <View>
                {labelText}
                {valueText}
              </View>
            </View>
          ) : (
            <View style={styles.content}>
              <Row>
                {iconChip}
                {valueText}
              </Row>
              {labelText}
            </View>
          )}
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
  content: {gap: SPACING.sm, marginBottom: -SPACING.xs},
  value: {flexShrink: 1},
}));
