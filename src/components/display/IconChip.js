import {Circle} from './Circle';
import {Icon} from './Icon';

export function IconChip({icon, tone = 'info', size = 40}) {
  return (
    <Circle size={size} color={`${tone}Tint`}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </Circle>
  );
}
