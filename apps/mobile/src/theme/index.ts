export { corners } from './corners';
export { lettering } from './lettering';
export { measures } from './measures';
export { palette, tones, type Tone } from './palette';
export { space } from './space';
