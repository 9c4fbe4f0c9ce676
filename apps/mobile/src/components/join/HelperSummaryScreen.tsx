export function HelperSummaryScreen(): null {
  return null;
}
