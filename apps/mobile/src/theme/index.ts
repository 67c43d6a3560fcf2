export { corners } from './corners';
export { greatestScales, lettering, textSize } from './lettering';
export { measures } from './measures';
export { palette, tones, type Tone } from './palette';
export { space } from './space';
export { textScale } from './textScale';
