import {AppText} from './AppText';
import {Circle} from './Circle';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({name, tone = 'info', size = 40}) {
  return (
    <Circle size={size} color={`${tone}Tint`}>
      <AppText
        variant="button"
        color={tone}
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.54}}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
