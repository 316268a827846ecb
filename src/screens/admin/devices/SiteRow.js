import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';

export function SiteRow({site, ...rowProps}) {
  return (
    <ListRow
      leading={<IconChip icon="map-marker-outline" />}
      title={site.name}
      {...rowProps}
    />
  );
}
