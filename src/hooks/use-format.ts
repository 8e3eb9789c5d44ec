import { languageSchema } from '@kfan/core';
import { createFormat, type Format } from '@/lib/format';
import { i18n } from '@/locales';
import { useSettings, type Settings } from '@/store/use-settings';

const formats = new Map<string, Format>();

function formatFor(language: string, units: Settings['units']): Format {
  const key = `${language} ${units}`;
  const format = formats.get(key) ?? createFormat(i18n.getFixedT(language), languageSchema.parse(language), units);
  formats.set(key, format);
  return format;
}

/** Names, dates, durations and distances in the fan's language and units. */
export function useFormat(): Format {
  // Until the fan has chosen, it is the device's.
  const language = useSettings((settings) => settings.language ?? i18n.language);
  const units = useSettings((settings) => settings.units);
  return formatFor(language, units);
}
