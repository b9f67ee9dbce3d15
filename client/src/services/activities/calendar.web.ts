export async function offerCalendarFile(text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = 'activity.ics';
  link.click();
}
