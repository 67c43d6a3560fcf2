import type { Page } from '@playwright/test';

/** Text that leaves the window or its own box, or lies on other text. A strip or table may scroll by itself. */
export const misplacedText = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const SLACK = 2;
    const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

    const framesOf = (element: Element | null): Element[] => {
      if (!element) return [];
      const { overflowX, overflowY } = getComputedStyle(element);
      const scrolls = /auto|scroll/.test(overflowX + overflowY);
      return [element, ...(scrolls ? [] : framesOf(element.parentElement))];
    };
    const holds = (frame: Element, line: DOMRect) => {
      const { overflowX, overflowY, borderLeftWidth } = getComputedStyle(frame);
      if (overflowX === 'visible' && borderLeftWidth === '0px') return true;
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      return (
        (/auto|scroll/.test(overflowX) || (line.left > left - SLACK && line.right < right + SLACK)) &&
        (/auto|scroll/.test(overflowY) || (line.top > top - SLACK && line.bottom < bottom + SLACK))
      );
    };
    const overlap = (a: DOMRect, b: DOMRect) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

    const lines = [...scope.querySelectorAll('*')]
      // Text that ends in an ellipsis is cut on purpose, and the skip link waits above the window.
      .filter((element) => element.checkVisibility() && !element.closest('svg, [popover], [style*=line-clamp]'))
      .filter((element) => getComputedStyle(element).textOverflow !== 'ellipsis')
      .filter((element) => element.closest('main, nav, [aria-modal]'))
      .flatMap((element) =>
        [...element.childNodes]
          .filter((node) => node instanceof Text && node.data.trim())
          .flatMap((node) => {
            const range = new Range();
            range.selectNode(node);
            const frames = framesOf(element);
            return [...range.getClientRects()].map((box) => ({ text: element.textContent, box, frames }));
          }),
      );

    const faults = lines.filter(
      ({ box, frames }, index) =>
        !frames.every((frame) => holds(frame, box)) ||
        lines.slice(0, index).some((other) => other.frames.at(-1) === frames.at(-1) && overlap(box, other.box)),
    );
    return [...new Set(faults.map(({ text }) => `${location.pathname}: ${text.slice(0, 60)}`))];
  });
