import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';

/** children(color) renders the tab's icon and label. */
export function TabButton({
  name,
  isSelected,
  badge,
  navigation,
  style,
  children,
}) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      accessibilityHint={badge?.hint}
      // A tab keeps its filters and period in its route parameters.
      onPress={() => navigation.navigate(name, undefined, {merge: true})}
      style={style}>
      {children(isSelected ? 'info' : 'secondaryText')}
    </Touchable>
  );
}
