// Attributes through which a capture tells the engine what only the live page knew.

/** The original tag name of an element that is serialized under another name. */
export const ORIGINAL_TAG_ATTRIBUTE = 'data-pagefold-tag';

/** Prefix of the attribute that holds the original value of an `href` or `src` attribute. */
export const ORIGINAL_VALUE_PREFIX = 'data-pagefold-original-';

/** The element's computed `display` was `none`. */
export const HIDDEN_ATTRIBUTE = 'data-pagefold-hidden';

/** The element is a custom element that no script had defined. */
export const UNDEFINED_ATTRIBUTE = 'data-pagefold-undefined';

/** The element matched `:target`. */
export const TARGET_ATTRIBUTE = 'data-pagefold-target';

/** An image's intrinsic width in CSS pixels, which `srcset` can make differ from its pixel width. */
export const INTRINSIC_WIDTH_ATTRIBUTE = 'data-pagefold-intrinsic-width';

/** The width in CSS pixels at which the page showed an image. Article mode has no page styles. */
export const DISPLAYED_WIDTH_ATTRIBUTE = 'data-pagefold-displayed-width';

/** Marks a link that replaces an unreadable frame or player. The value is that element's `position`. */
export const EMBED_LINK_ATTRIBUTE = 'data-pagefold-embed-link';

/** Identifies an adopted stylesheet. Only the first `style` element with each value has its text. */
export const SHARED_SHEET_ATTRIBUTE = 'data-pagefold-sheet';

/** The tag name of a renamed element. The HTML parser has no special rule for it. */
export const GENERIC_TAG_NAME = 'pagefold-element';
