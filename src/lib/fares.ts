import type { RateTable } from '@kfan/core';
import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import type { Format } from './format';

const currencies: Partial<Record<string, string>> = countryToCurrency;

/** The currency of the phone's region and its rate, where the bank quotes it. */
export function homeRate(table: RateTable | undefined): { currency: string; krwPerUnit: number } | undefined {
  const currency = currencies[getLocales()[0].regionCode ?? ''] ?? 'KRW';
  const krwPerUnit = table?.krwPerUnit[currency];
  return currency !== 'KRW' && krwPerUnit ? { currency, krwPerUnit } : undefined;
}

export function fareText(fareKrw: number, table: RateTable | undefined, t: TFunction, format: Format): string {
  const won = format.money(fareKrw, 'KRW');
  const home = homeRate(table);
  return home ? t('journey.converted', { won, local: format.money(fareKrw / home.krwPerUnit, home.currency) }) : won;
}
