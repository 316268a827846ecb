import {View} from 'react-native';
import {buildSvgUrl} from './images';

export const PORTRAIT_URL = buildSvgUrl(`
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#5B6B7C"/>
  <path d="M40 60h130v170H40zM470 60h130v170H470z" fill="#8496A8"/>
  <path d="M150 480c0-100 60-140 170-140s170 40 170 140z" fill="#1F3A56"/>
  <path d="M215 368l45-22 20 134h-75zM425 368l-45-22-20 134h75z" fill="#F2A33C"/>
  <rect x="286" y="280" width="68" height="90" rx="32" fill="#B9805A"/>
  <ellipse cx="320" cy="210" rx="82" ry="100" fill="#CE9468"/>
  <path d="M236 205c-14-140 182-140 168 0-20-30-30-50-40-58-40 20-100 10-128 58z" fill="#33251F"/>
</svg>`);

const BACKGROUND_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexWrap: 'wrap',
  placeContent: 'end center',
  alignItems: 'center',
  gap: 12,
  padding: 24,
  background: `url("${PORTRAIT_URL}") center / cover`,
};

/** A drawn picture in place of the camera's preview, with `children` over it. */
export function FakeViewfinder({style, children}) {
  return (
    <View style={style}>
      <div style={BACKGROUND_STYLE}>{children}</div>
    </View>
  );
}
