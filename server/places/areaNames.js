import { LANGUAGES } from '@manita/rules/profile.js';
import { foldText } from '@manita/rules/text.js';
import { TRANSLATIONS } from '../locales/translations.js';

const COUNTRY_ABBREVIATIONS = { US: ['USA', 'EEUU', 'EE UU'], GB: ['UK'] };

const countryNamesByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

export function getCountryName(countryCode, language) {
  return countryNamesByLanguage[language].of(countryCode);
}

/** GeoNames gives regions their English name where one exists. */
export function getRegionName(region, language) {
  return TRANSLATIONS[language].regions[region] ?? region;
}

/** Returns the folded words that may follow a place's name, as in "Springfield, IL". */
export function buildAreaText({ region, regionCode, countryCode }) {
  const names = LANGUAGES.flatMap((language) => [
    getRegionName(region, language),
    getCountryName(countryCode, language),
  ]);
  const abbreviations = [regionCode, countryCode, ...(COUNTRY_ABBREVIATIONS[countryCode] ?? [])];
  return ` ${foldText([...new Set([...names, ...abbreviations])].join(' '))} `;
}
