import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fi } from 'date-fns/locale/fi';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ExamSession, Language } from '../modules/content/types';
import type { Translations } from './locales/fi';

const DATE_LOCALES = { fi, sv, en: enGB };

export interface Locale {
  t: TFunction;
  language: Language;
  formatDate(date: Date | string, style: keyof Translations['dateFormats']): string;
  formatSession(exam: ExamSession): string;
  /** "today", "tomorrow" or a number of days. */
  formatDayCount(days: number): string;
  formatMinutes(minutes: number): string;
  formatDaysToExam(days: number): string;
}

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return {
    t,
    language,
    formatDate: (date, style) =>
      format(typeof date === 'string' ? parseISO(date) : date, t(`dateFormats.${style}`), {
        locale: DATE_LOCALES[language],
      }),
    formatSession: ({ session, year }) => t(`common.${session}Of`, { year }),
    formatDayCount: days =>
      days > 1
        ? t('common.days', { count: days })
        : t(days === 1 ? 'common.tomorrow' : 'common.today'),
    formatDaysToExam: days =>
      days === 0 ? t('home.examToday') : t('home.daysToExam', { count: days }),
    formatMinutes: minutes =>
      minutes < 60
        ? t('common.minutes', { value: minutes })
        : t('common.hours', { value: minutes / 60 }),
  };
}
