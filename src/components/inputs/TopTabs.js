import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {SIZES, SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {SCROLL_EDGE_WIDTH, ScrollEdge} from './ScrollEdge';

const TAB_PADDING = SPACING.sm;

/** @param {{options: {value, label: string}[]}} props */
export function TopTabs({options, value, onChange}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const scrollViewRef = useRef(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value];
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth);

  useEffect(() => {
    if (selectedOffset !== undefined) {
      const x = Math.max(0, selectedOffset - SCROLL_EDGE_WIDTH);
      scrollViewRef.current.scrollTo({x: Math.min(x, maxScrollOffset)});
    }
  }, [selectedOffset, maxScrollOffset]);

  function recordOffset(tabValue, {x}) {
    setOffsetsByValue(offsets => ({...offsets, [tabValue]: x}));
  }

  return (
    <View role="tablist" style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        contentContainerStyle={isWide && styles.wideTabs}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={event =>
                recordOffset(option.value, event.nativeEvent.layout)
              }
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'primaryText' : 'secondaryText'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      {scrollOffset > TAB_PADDING && <ScrollEdge side="left" />}
      {scrollOffset < maxScrollOffset - TAB_PADDING && (
        <ScrollEdge side="right" />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {borderBottomWidth: 1, borderBottomColor: colors.border},
  wideTabs: {gap: SPACING.md},
  tab: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.primaryText},
}));
