import {ListRow} from '@components/cards/ListRow';
import {Icon} from '@components/display/Icon';

export function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primaryText' : 'controlBorder'}
        />
      }
      {...rowProps}
    />
  );
}
