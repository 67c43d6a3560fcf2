import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { measures, space } from '@/theme';

function viewportOf(width: number) {
  const isDesktop = width > measures.desktopAbove;
  return {
    isDesktop,
    isNarrow: width < 360,
    isRoomy: width >= measures.roomyFrom,
    gutter: isDesktop ? space.xxl : space.lg,
  };
}

const useWindow = create(() => viewportOf(Dimensions.get('window').width));

// Only a crossed breakpoint redraws the pages, and not each step of a resize or an opening keyboard.
Dimensions.addEventListener('change', ({ window }) => {
  const viewport = viewportOf(window.width);
  if (!shallow(viewport, useWindow.getState())) useWindow.setState(viewport);
});

export const useViewport = () => useWindow();
