import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Circle} from '@components/display/Circle';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const ROW_COUNT = 6;

export function Skeleton() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible>
      <Card>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} style={styles.row}>
            <Circle size={40} color="mutedSurface" />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  lines: {flex: 1, gap: SPACING.sm},
  line: {borderRadius: RADII.round, backgroundColor: colors.mutedSurface},
  title: {width: '55%', height: 14},
  subtitle: {width: '35%', height: 10},
}));
