import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {useAdapters} from '@providers/ServicesProvider';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {Sheet} from './Sheet';

export function DateTimeSheet({title, mode, initialValue, onSelect, onClose}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const {DatePicker} = useAdapters();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} onPress={() => onSelect(value)} />
      }>
      <View style={styles.picker}>
        <DatePicker
          mode={mode}
          label={title}
          value={value}
          onChange={setValue}
          language={i18n.language}
          isDark={isDark}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook(() => ({picker: {alignItems: 'center'}}));
