import {AppText} from '@components/display/AppText';
import {PagedList} from '@components/layout/PagedList';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {PunchRow} from './PunchRow';

/** A PagedList of punches, with a heading above the first punch of each day. */
export function PunchList({query, ...listProps}) {
  const styles = useStyles();
  const {formatDate, getLocalDate} = useFormatters();

  function renderRow(punch, index) {
    const date = getLocalDate(punch.punchTime);
    const isFirstOfDay =
      index === 0 || getLocalDate(query.data[index - 1].punchTime) !== date;
    return (
      <>
        {isFirstOfDay && (
          <AppText
            variant="label"
            color="secondaryText"
            role="heading"
            style={styles.date}>
            {formatDate(date)}
          </AppText>
        )}
        <PunchRow punch={punch} />
      </>
    );
  }

  return <PagedList query={query} renderRow={renderRow} {...listProps} />;
}

const useStyles = createStyleHook(colors => ({
  date: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.mutedSurface,
  },
}));
