/** Keys of a computed keyframe that are not CSS properties. */
const KEYFRAME_METADATA_KEYS = new Set(['offset', 'computedOffset', 'easing', 'composite']);

function isFinite({ effect, playbackRate }: Animation): boolean {
  return playbackRate !== 0 && Number.isFinite(effect?.getComputedTiming().endTime);
}

/** Skips to the end of each running transition and animation that has an end. */
export function finishAnimations(): void {
  for (const animation of document.getAnimations()) {
    if (animation.playState === 'running' && isFinite(animation)) animation.finish();
  }
}

/** Returns declarations that fix `properties` at their computed values. */
export function formatComputedStyle(style: CSSStyleDeclaration, properties: string[]): string {
  return properties.map((name) => `${name}:${style.getPropertyValue(name)}!important`).join(';');
}

/** Returns the styles that `element.animate()` left in effect, which no attribute or rule holds. */
export function readScriptAnimationStyles(): Map<Element, string> {
  const styles = new Map<Element, string>();
  for (const animation of document.getAnimations()) {
    const { effect, playState } = animation;
    if (animation instanceof CSSAnimation || playState !== 'finished') continue;
    if (!(effect instanceof KeyframeEffect) || !effect.target || effect.pseudoElement) continue;
    const properties = [...new Set(effect.getKeyframes().flatMap(Object.keys))]
      .filter((key) => !KEYFRAME_METADATA_KEYS.has(key))
      .map((key) => key.replace(/[A-Z]/g, '-$&').toLowerCase());
    const declarations = formatComputedStyle(getComputedStyle(effect.target), properties);
    styles.set(effect.target, `${styles.get(effect.target) ?? ''}${declarations};`);
  }
  return styles;
}
