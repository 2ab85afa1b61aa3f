export function LayoutScreen(): null {
  return null;
}
