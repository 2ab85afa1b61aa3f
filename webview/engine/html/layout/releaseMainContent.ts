import { clearPseudoBackgrounds } from './backgrounds';
import { getRect, listMainBoxes, updateStyles, type Box } from './boxes';

function hasPseudoBackdrop({ element }: Box): boolean {
  return ['::before', '::after'].some((name) => {
    const { content, position, zIndex } = getComputedStyle(element, name);
    return content !== 'none' && position === 'fixed' && Number(zIndex) > 0;
  });
}

/** Undoes what an open dialog or a scrolling script does to the boxes around the page's text. */
export function releaseMainContent(root: Box): void {
  const mainBoxes = [root, ...listMainBoxes(root)];
  mainBoxes.filter(hasPseudoBackdrop).forEach(clearPseudoBackgrounds);
  updateStyles(mainBoxes, (box) => ({
    ...(box.style.filter.includes('blur') && { filter: 'none' }),
    // Smooth-scrolling libraries move the content with a transform.
    ...(box.style.transform !== 'none' && getRect(box).top < 0 && { transform: 'none' }),
  }));
}
