import {RefreshControl, ScrollView} from 'react-native';
import {SPACING} from '@constants/theme';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {createStyleHook} from '@providers/ThemeProvider';
import {useColumnStyle} from './Column';

/** A screen's scrolling column of cards. With `query`, pulling down refetches it. */
export function ScrollContent({query, maxWidth, children}) {
  const styles = useStyles();
  const columnStyle = useColumnStyle(maxWidth);
  const refreshProps = usePullToRefresh(query);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={query && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[columnStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  content: {flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.lg},
}));
