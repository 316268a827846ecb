import {ScrollView, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {SIZES, SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';

/** @param {{options: {value, label: string}[]}} props */
export function TopTabs({options, value, onChange}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  return (
    <View role="tablist" style={styles.container}>
      <ScrollView
        horizontal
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
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.primaryText},
}));
