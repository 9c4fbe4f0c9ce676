export function TimingScreen(): null {
  return null;
}
