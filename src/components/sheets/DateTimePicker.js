import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {useAdapters} from '@providers/ServicesProvider';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

/** The content of a Sheet: the platform's picker and its Done button. */
export function DateTimePicker({label, mode, initialValue, onSelect}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const {DatePicker} = useAdapters();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <View style={styles.picker}>
        <DatePicker
          mode={mode}
          label={label}
          value={value}
          onChange={setValue}
          language={i18n.language}
          isDark={isDark}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(value)} />
    </>
  );
}

const useStyles = createStyleHook(() => ({
  // On a phone in landscape, the picker is cropped so that Done stays visible.
  picker: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
