import { monthEnd, shiftDay, weekdayOf } from './days';

export const DATE_PRESETS = ['weekend', 'month', 'quarter'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export const PRESET_LABELS: Record<DatePreset, string> = {
  weekend: 'This weekend',
  month: 'This month',
  quarter: 'Next 3 months',
};

export interface DayRange {
  from: string;
  to: string;
}

function threeMonthsAfter(today: string): string {
  const last = monthEnd(today, 3);
  const sameDay = last.slice(0, 8) + today.slice(8);
  return sameDay < last ? sameDay : last;
}

/** A preset never reaches back before today. */
export function presetRange(preset: DatePreset, today: string): DayRange {
  if (preset === 'month') return { from: today, to: monthEnd(today) };
  if (preset === 'quarter') return { from: today, to: threeMonthsAfter(today) };
  const sunday = shiftDay(today, (7 - weekdayOf(today)) % 7);
  return { from: sunday === today ? today : shiftDay(sunday, -1), to: sunday };
}
