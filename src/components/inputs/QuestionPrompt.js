import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

function listAnswerOptions(t, {type, options}) {
  return type === 'yesno'
    ? ['yes', 'no'].map(value => ({value, label: t(`answers.${value}`)}))
    : options.map(value => ({value, label: value}));
}

/**
 * An attestation question as the kiosk shows it. For a text question, the
 * children are the input.
 */
export function QuestionPrompt({
  question,
  value,
  onChange,
  isCompact,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isYesNo = question.type === 'yesno';
  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
        {question.text}
      </AppText>
      {question.type === 'text' ? (
        children
      ) : (
        <View style={[styles.options, isYesNo && styles.row]}>
          {listAnswerOptions(t, question).map((option, index) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={index}
                role="radio"
                aria-label={option.label}
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                style={[
                  styles.option,
                  isYesNo && styles.yesNoOption,
                  isYesNo && !isCompact && styles.tallOption,
                  isSelected && styles.selected,
                ]}>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  size={isCompact ? 24 : 32}
                  color={isSelected ? 'onPrimary' : 'secondaryText'}
                />
                <AppText
                  variant={isCompact ? 'kioskLabel' : 'largeTitle'}
                  color={isSelected ? 'onPrimary' : 'text'}
                  style={styles.label}>
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  prompt: {gap: SPACING.xl},
  options: {gap: SPACING.lg},
  row: {flexDirection: 'row'},
  option: {
    minHeight: SIZES.keypadKey,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  yesNoOption: {flex: 1, justifyContent: 'center'},
  tallOption: {minHeight: 200},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
