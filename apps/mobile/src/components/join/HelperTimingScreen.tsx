export function HelperTimingScreen(): null {
  return null;
}
