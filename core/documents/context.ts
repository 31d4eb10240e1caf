import { formatFor, type Format } from '../format';
import { DEFAULT_LOCALES, type KeyOf, type Language, type Translate } from '../locales/catalogue';
import type { documents } from '../locales/en/documents';
import { voiceFor } from '../locales/voice';
import { remembered } from '../remembered';
import type { Decimal } from '../rules/money';
import { localDate, type Instant, type LocalDate } from '../rules/time';

export type LabelKey = KeyOf<typeof documents>;

export interface AgencyDetails {
  name: string;
  legalName: string;
  address: string;
  taxNumber: string;
  country: string;
  currency: string;
  timeZone: string;
}

/** What every template needs besides its own data. */
export interface DocumentContext {
  agency: AgencyDetails;
  today: LocalDate;
  t: Translate<LabelKey>;
  format: Format;
  /** Always writes two decimals, so that a column aligns. */
  formatHours(hours: number): string;
  formatMoney(amount: Decimal): string;
}

export function createDocumentContext(
  agency: AgencyDetails,
  now: Instant,
  language: Language,
  locale: string = DEFAULT_LOCALES[language],
): DocumentContext {
  const { t } = voiceFor(language);
  const format = formatFor(locale);
  const hoursFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  // A large payroll looks up the same few labels tens of thousands of times.
  const getLabel = remembered((key: LabelKey) => t(`documents.${key}`));
  return {
    agency,
    today: localDate(now, agency.timeZone),
    t: (key, values) => (values ? t(`documents.${key}`, values) : getLabel(key)),
    format,
    formatHours: (hours) => hoursFormat.format(hours),
    formatMoney: (amount) => format.money(amount, agency.currency),
  };
}
