export function scrollInstantly(scroller: Element, position: ScrollToOptions): void {
  scroller.scrollTo({ ...position, behavior: 'instant' });
}

/** Returns the function that scrolls each of `elements` back to its current position. */
export function saveScrollPositions(elements: Element[]): () => void {
  const positions = elements
    .filter((element) => element.scrollTop !== 0 || element.scrollLeft !== 0)
    .map((element) => ({ element, top: element.scrollTop, left: element.scrollLeft }));
  return () =>
    positions.forEach(({ element, top, left }) => scrollInstantly(element, { top, left }));
}
