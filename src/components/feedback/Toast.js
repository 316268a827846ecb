import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {FloatingBanner} from './FloatingBanner';

export function Toast({message, ...bannerProps}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <FloatingBanner message={message} {...bannerProps} />;
}
