const USUAL_SIZE = 16;

export const textScale = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE);

/** react-native-web writes a number as pixels, which ignore the browser's font size. */
export function textLength(points: number, greatestScale?: number) {
  const length = `${points / USUAL_SIZE}rem`;
  return greatestScale ? `min(${length}, ${points * greatestScale}px)` : length;
}
