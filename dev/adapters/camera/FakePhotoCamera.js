import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {FakeViewfinder, PORTRAIT_URL} from './FakeViewfinder';
import {renderJpegUrl} from './images';

export function FakePhotoCamera({style, ref, onReady}) {
  const reportReady = useEffectEvent(onReady);
  useImperativeHandle(ref, () => ({
    takePhoto: () => renderJpegUrl(PORTRAIT_URL),
  }));
  useEffect(() => {
    reportReady();
  }, []);
  return <FakeViewfinder style={style} />;
}
