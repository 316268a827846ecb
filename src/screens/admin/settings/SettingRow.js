import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {joinDetails} from '@utils/joinDetails';

/** A row of the Settings tab. `values` are the current values behind it. */
export function SettingRow({icon, tone, values = [], ...rowProps}) {
  return (
    <ListRow
      leading={<IconChip icon={icon} tone={tone} />}
      subtitle={joinDetails(values)}
      hasDivider
      {...rowProps}
    />
  );
}
