import {useLayout} from '@hooks/useLayout';
import {Button} from './Button';
import {IconButton} from './IconButton';

// Beside the sidebar, a narrower window cannot fit a title and two labels.
const MIN_WIDTH_FOR_SECONDARY_LABEL = 800;

/** A header button: labelled on a tablet, icon only on a phone. */
export function HeaderAction({isPrimary, ...buttonProps}) {
  const {isWide, width, fontScale} = useLayout();
  const hasLabel =
    isWide && (isPrimary || width / fontScale >= MIN_WIDTH_FOR_SECONDARY_LABEL);
  return hasLabel ? (
    <Button
      size="small"
      variant={isPrimary ? 'primary' : 'secondary'}
      {...buttonProps}
    />
  ) : (
    <IconButton isFilled={isPrimary} {...buttonProps} />
  );
}
