import { useWindowDimensions } from 'react-native';
import { measures, space } from '@/theme';

export function useViewport() {
  const { width } = useWindowDimensions();
  const isDesktop = width > measures.desktopAbove;
  return {
    isDesktop,
    isNarrow: width < 360,
    isRoomy: width >= measures.roomyFrom,
    gutter: isDesktop ? space.xxl : space.lg,
  };
}
