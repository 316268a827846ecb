import {Row} from '@components/layout/Row';
import {createStyleHook} from '@providers/ThemeProvider';
import {AppText} from './AppText';
import {Circle} from './Circle';

/** @param {{steps: string[]}} props */
export function NumberedSteps({steps}) {
  const styles = useStyles();
  return steps.map((step, index) => (
    <Row key={step}>
      <Circle size={28} color="infoTint">
        <AppText variant="label" color="info" allowFontScaling={false}>
          {index + 1}
        </AppText>
      </Circle>
      <AppText style={styles.text}>{step}</AppText>
    </Row>
  ));
}

const useStyles = createStyleHook(() => ({text: {flex: 1}}));
