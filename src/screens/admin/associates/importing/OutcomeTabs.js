import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const OUTCOME_TONES = {
  added: 'success',
  updated: 'info',
  unchanged: 'neutral',
  refused: 'danger',
};

/** Shows each outcome's row count, and selects the outcome whose rows are listed. */
export function OutcomeTabs({result, value, onChange}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" gap={SPACING.sm}>
      {Object.entries(OUTCOME_TONES).map(([outcome, tone]) => {
        const {count} = result[outcome];
        const label = t(`importing.outcomes.${outcome}`);
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-label={`${label}: ${count}`}
            aria-selected={outcome === value}
            style={[styles.tab, outcome === value && styles.selected]}
            onPress={() => onChange(outcome)}>
            <AppText
              variant="title"
              color={count > 0 ? tone : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {count.toLocaleString(i18n.language)}
            </AppText>
            <AppText
              variant="label"
              color="secondaryText"
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primaryText},
}));
