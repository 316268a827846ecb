import {Dimensions} from 'react-native';
import {act} from '@testing-library/react-native';

export const PHONE_SIZE = {width: 390, height: 844};
export const LANDSCAPE_PHONE_SIZE = {width: 844, height: 390};

export function setWindowSize(size) {
  act(() => Dimensions.set({window: {...size, scale: 2, fontScale: 1}}));
}
