import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {Field} from './Field';
import {useControlStyles} from './useControlStyles';

/** A control that shows `text` and opens the sheet that renderSheet(closeSheet) returns. */
export function PickerField({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  renderSheet,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const displayText = text ?? placeholder ?? t('common.select');

  return (
    <>
      <Field label={label} {...fieldProps}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          onPress={() => setIsOpen(true)}
          style={[
            controlStyles.control,
            styles.control,
            fieldProps.error && controlStyles.invalid,
          ]}>
          <AppText
            color={text ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.text}>
            {displayText}
          </AppText>
          <Icon name={icon} />
        </Touchable>
      </Field>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  control: {paddingVertical: SPACING.sm, paddingRight: SPACING.md},
  text: {flex: 1, fontSize: 16},
}));
