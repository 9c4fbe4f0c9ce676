export function AttendanceScreen(): null {
  return null;
}
