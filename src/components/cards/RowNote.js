import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

/** An icon and a status, as the last line of a ListRow. */
export function RowNote({icon, tone = 'info', text}) {
  const styles = useStyles();
  return (
    <Row gap={SPACING.xs}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="label" color={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(() => ({text: {flex: 1}}));
