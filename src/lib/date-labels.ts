const DAY_MS = 24 * 60 * 60 * 1000;

export interface DateLabels {
  /** Returns the heading of the History group that `date` belongs to. */
  formatGroup(date: Date): string;
  /** Returns the time for today and yesterday, otherwise the date. */
  formatDate(date: Date): string;
}

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Labels dates relative to `today`, in `locale` or the device's locale. */
export function createDateLabels(today: Date, locale?: string): DateLabels {
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long' });
  const monthYearFormat = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric' });
  const getAgeInDays = (date: Date): number => getLocalDayNumber(today) - getLocalDayNumber(date);

  /** By month number. Formatting thousands of rows through `Intl` would block the list. */
  const monthLabels = new Map<number, string>();

  function formatMonth(date: Date): string {
    const monthNumber = date.getFullYear() * 12 + date.getMonth();
    const format = date.getFullYear() === today.getFullYear() ? monthFormat : monthYearFormat;
    const label = monthLabels.get(monthNumber) ?? format.format(date);
    monthLabels.set(monthNumber, label);
    return label;
  }

  return {
    formatGroup(date) {
      const ageInDays = getAgeInDays(date);
      if (ageInDays <= 0) return 'Today';
      if (ageInDays === 1) return 'Yesterday';
      return ageInDays < 7 ? 'Past week' : formatMonth(date);
    },
    formatDate: (date) => (getAgeInDays(date) <= 1 ? timeFormat : dayFormat).format(date),
  };
}

export function formatDateTime(date: Date, locale?: string): string {
  return date.toLocaleString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
