export function DefaultLayoutScreen(): null {
  return null;
}
