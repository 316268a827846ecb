import {StyleSheet, View} from 'react-native';

export function FakeGestureRoot({children}) {
  return <View style={styles.root}>{children}</View>;
}

const styles = StyleSheet.create({root: {flex: 1}});
