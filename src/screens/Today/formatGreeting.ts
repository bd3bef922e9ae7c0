function getDayPeriod(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function formatGreeting(hour: number, displayName?: string): string {
  const greeting = `Good ${getDayPeriod(hour)}`;
  const firstName = displayName?.split(/\s/)[0];
  return firstName ? `${greeting}, ${firstName}` : greeting;
}
