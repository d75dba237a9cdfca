import type { Tone } from '@/constants/theme';
import type { Format } from '@/i18n/format';
import { changeText } from '@/i18n/stats-text';

/** A change in spending, for a column of figures. Less is the good news. */
export function changeFigure(format: Format, change: number | null): { figure: string; tone: Tone } {
  const figure = changeText(format, change);
  if (change === null || Math.round(change * 100) === 0) return { figure, tone: 'secondary' };
  return { figure, tone: change < 0 ? 'positive' : 'negative' };
}
