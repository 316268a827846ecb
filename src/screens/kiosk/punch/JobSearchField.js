import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Touchable} from '@components/buttons/Touchable';
import {Icon} from '@components/display/Icon';
import {EntryDisplay} from '../common/EntryDisplay';
import {useKioskLayout} from '../common/useKioskLayout';

export function JobSearchField({value, isTyping, onPress, onClear}) {
  const {t} = useTranslation();
  const {targetSize} = useKioskLayout();
  return (
    <Touchable
      role="searchbox"
      aria-label={t('common.search')}
      onPress={onPress}>
      <EntryDisplay
        value={value}
        placeholder={t('kiosk.transfer.search')}
        numberOfLines={1}
        isInactive={!isTyping}
        leading={<Icon name="magnify" size={28} />}
        trailing={
          (isTyping || value !== '') && (
            <IconButton
              icon="close-circle-outline"
              label={t('common.clear')}
              color="secondaryText"
              size={targetSize}
              onPress={onClear}
            />
          )
        }
      />
    </Touchable>
  );
}
