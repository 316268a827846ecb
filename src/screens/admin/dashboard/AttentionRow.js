import {useNavigation} from '@react-navigation/native';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';
import {useLayout} from '@hooks/useLayout';

/** @param {{item: import('./attentionItems').AttentionItem}} props */
export function AttentionRow({item}) {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  return (
    <ListRow
      leading={
        item.icon ? <IconChip icon={item.icon} /> : <Avatar name={item.title} />
      }
      title={item.title}
      subtitle={item.subtitle}
      pill={isWide && <Pill label={item.label} tone={item.tone} />}
      hasChevron={!isWide}
      hasDivider
      onPress={() => navigation.navigate(...item.destination)}>
      {!isWide && (
        <AppText variant="label" color={item.tone}>
          {item.label}
        </AppText>
      )}
    </ListRow>
  );
}
