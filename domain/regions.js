import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { normalizeText } from '../utils/text';
import { sortItems } from '../utils/collections';

const sortByLabel = (options) => sortItems(options, (option) => normalizeText(option.label));

export function listCountryOptions() {
  return sortByLabel(Object.entries(countries).map(([id, { name }]) => ({ id, label: name })));
}

export function listCurrencyOptions() {
  const codes = new Set(Object.values(countries).flatMap((country) => country.currency));
  return sortByLabel(
    [...codes]
      .filter((code) => currencies[code])
      .map((code) => ({ id: code, label: code, subtitle: currencies[code].name })),
  );
}

export function getCountryCurrency(countryCode) {
  return countries[countryCode]?.currency[0] ?? null;
}

/** Decimal places of the ISO 4217 minor unit. */
export function getMinorUnitDigits(currencyCode) {
  return currencies[currencyCode]?.decimals ?? 2;
}

/** Company setup's starting values. The tax rate stays empty: many small firms charge none. */
export function getRegionDefaults({ regionCode }) {
  const country = countries[regionCode] ? regionCode : null;
  return { country, currency: getCountryCurrency(country) };
}
