/** Formats `timestamp` in local time, as "Today, 9:12", "Yesterday, 18:40" or "3 Jan, 9:12". */
export function formatEditTime(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  return `${formatDay(date, now)}, ${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}

function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  switch (date.toDateString()) {
    case now.toDateString():
      return 'Today';
    case yesterday.toDateString():
      return 'Yesterday';
    default:
      return date.toLocaleDateString('en-GB', {
        day: 'numeric',
        month: 'short',
      });
  }
}
