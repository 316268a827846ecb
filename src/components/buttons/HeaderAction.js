import {useLayout} from '@hooks/useLayout';
import {Button} from './Button';
import {IconButton} from './IconButton';

/** A header button: labelled on a tablet, icon only on a phone. */
export function HeaderAction({isPrimary, ...buttonProps}) {
  return useLayout().isWide ? (
    <Button
      size="small"
      variant={isPrimary ? 'primary' : 'secondary'}
      {...buttonProps}
    />
  ) : (
    <IconButton isFilled={isPrimary} {...buttonProps} />
  );
}
