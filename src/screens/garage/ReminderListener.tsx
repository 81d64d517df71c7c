export function ReminderListener(): null {
  return null;
}
