export function RunnerDetailScreen(): null {
  return null;
}
