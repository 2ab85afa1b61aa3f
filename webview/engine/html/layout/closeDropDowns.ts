import { hideBox, listBoxes, type Box } from './boxes';
import { EXPANDED_ATTRIBUTE } from '../inline/expandDetails';

function listContentBoxes({ children }: Box): Box[] {
  return children.filter(({ element }) => element.localName !== 'summary');
}

function isDropDown(box: Box): boolean {
  if (!box.element.hasAttribute(EXPANDED_ATTRIBUTE) || box.ownText !== '') return false;
  return listContentBoxes(box).every(({ style }) => /absolute|fixed/.test(style.position));
}

/** Closes the expanded `details` elements whose content turns out to float over the page. */
export function closeDropDowns(root: Box): void {
  const detailsBoxes = listBoxes(root).filter(({ element }) => element.localName === 'details');
  for (const box of detailsBoxes.filter(
    (box) => !box.element.hasAttribute('open') || isDropDown(box),
  )) {
    box.element.removeAttribute('open');
    listContentBoxes(box).forEach(hideBox);
  }
}
