import { hasTagName } from '../../../dom/elements';
import { escapeHtml, type ElementMarkup } from '../../../dom/serializeHtml';

/** Has a fixed length, so that the password's length is not disclosed either. */
const PASSWORD_MASK = '••••••••';

function toggleAttribute({ attributes }: ElementMarkup, name: string, isPresent: boolean): void {
  if (isPresent) attributes.set(name, '');
  else attributes.delete(name);
}

function getPrintedValue({ type, value, autocomplete, name, id }: HTMLInputElement): string {
  if (type === 'hidden' || value === '') return '';
  // A "Show password" button changes the type to text.
  const isRevealedPassword =
    type === 'text' && /pass(word|wd|code|phrase)|pwd/i.test(autocomplete + name + id);
  return type === 'password' || isRevealedPassword ? PASSWORD_MASK : value;
}

/** Copies what the user entered from properties to attributes, except passwords. */
export function captureFormControl(element: Element, markup: ElementMarkup): void {
  if (hasTagName(element, 'input')) {
    const value = getPrintedValue(element);
    // An empty value attribute would remove the default label of a submit button.
    if (value !== '' || markup.attributes.has('value')) markup.attributes.set('value', value);
    toggleAttribute(markup, 'checked', element.checked);
  } else if (hasTagName(element, 'option')) {
    toggleAttribute(markup, 'selected', element.selected);
  } else if (hasTagName(element, 'textarea')) {
    markup.innerHtml = escapeHtml(element.value);
  } else if (markup.attributes.get('type') === 'password') {
    // A custom element can reflect the value of its inner input.
    markup.attributes.delete('value');
  }
}
