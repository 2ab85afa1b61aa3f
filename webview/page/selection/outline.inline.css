:host {
  all: initial !important;
  display: contents !important;
}

.outline {
  all: initial;
  position: absolute;
  z-index: 2147483647;
  display: block;
  box-sizing: border-box;
  border: calc(2 * var(--unit)) solid var(--accent-color);
  border-radius: calc(4 * var(--unit));
  background: color-mix(in srgb, var(--accent-color) 8%, transparent);
  pointer-events: none;
}

.name-tag {
  position: absolute;
  box-sizing: border-box;
  width: max-content;
  margin: calc(-2 * var(--unit));
  padding: 0 calc(8 * var(--unit));
  border-radius: calc(4 * var(--unit)) calc(4 * var(--unit)) 0 0;
  background: var(--accent-color);
  color: var(--text-color);
  font:
    600 calc(12 * var(--unit)) / 2 system-ui,
    sans-serif;
  -webkit-text-size-adjust: none;
}
