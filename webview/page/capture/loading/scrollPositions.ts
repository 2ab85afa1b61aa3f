export function scrollInstantly(scroller: Element, position: ScrollToOptions): void {
  scroller.scrollTo({ ...position, behavior: 'instant' });
}

export function isScrolled({ scrollTop, scrollLeft }: Element): boolean {
  return scrollTop !== 0 || scrollLeft !== 0;
}

/** Returns the function that scrolls each of `elements` back to its current position. */
export function saveScrollPositions(elements: Element[]): () => void {
  const positions = elements.map((element) => ({
    element,
    top: element.scrollTop,
    left: element.scrollLeft,
  }));
  return () =>
    positions.forEach(({ element, top, left }) => scrollInstantly(element, { top, left }));
}
