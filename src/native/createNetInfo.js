import NetInfo from '@react-native-community/netinfo';

export function createNetInfo() {
  // By default NetInfo polls a Google address. The app's own requests show
  // whether its server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
