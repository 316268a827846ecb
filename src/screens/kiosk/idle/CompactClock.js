import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {UnlockCorner} from './UnlockCorner';

/** The logo, time, site and date in two rows, for a small phone. */
export function CompactClock({siteName, time}) {
  const styles = useStyles();
  const {formatTime, formatDate} = useFormatters();
  return (
    <>
      <Row style={styles.row}>
        <UnlockCorner color="panelText" />
        <AppText
          variant="largeTitle"
          color="panelText"
          allowFontScaling={false}>
          {formatTime(time)}
        </AppText>
      </Row>
      <Row style={styles.row}>
        <AppText
          role="heading"
          variant="bodyStrong"
          color="panelAccent"
          numberOfLines={1}
          style={styles.siteName}>
          {siteName}
        </AppText>
        <AppText color="panelSecondaryText">{formatDate(time)}</AppText>
      </Row>
    </>
  );
}

const useStyles = createStyleHook(() => ({
  row: {justifyContent: 'space-between'},
  siteName: {flex: 1},
}));
