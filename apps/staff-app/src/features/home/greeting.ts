/** Returns "Morning, Nadia" for an `HH:mm` `time` and the first word of `displayName`. */
export function formatGreeting(time: string, displayName: string): string {
  const [firstName] = displayName.split(' ');
  if (time < '12:00') {
    return `Morning, ${firstName}`;
  }
  return `${time < '18:00' ? 'Afternoon' : 'Evening'}, ${firstName}`;
}
