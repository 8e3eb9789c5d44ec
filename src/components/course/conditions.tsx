import type { Forecast, Sky } from '@kfan/core';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from '@/components/ui/notice';

const SKY_ICONS: Record<Sky, LucideIcon> = {
  clear: Sun,
  cloudy: CloudSun,
  overcast: Cloud,
  rain: CloudRain,
  shower: CloudDrizzle,
  sleet: CloudHail,
  snow: Snowflake,
};

/** Weather, air and crowds. A failed source says so in its own place; a part that is not forecast is left out. */
export function Conditions({ forecast }: { forecast: Forecast | null }): ReactElement {
  const { t } = useTranslation();
  if (!forecast) return <Line icon={CloudOff} text={t('forecast.unavailable')} />;

  const { tempHigh, tempLow, condition, precipPct, crowd } = forecast;
  const air = forecast.airGrade ?? forecast.airOutlook;
  const weather = [
    condition && t(`forecast.sky.${condition}`),
    tempHigh !== null &&
      tempLow !== null &&
      t('forecast.temperatures', { high: Math.round(tempHigh), low: Math.round(tempLow) }),
  ].filter(Boolean);

  return (
    <>
      {weather.length > 0 ? (
        <Line icon={SKY_ICONS[condition ?? 'overcast']} text={weather.join(' ')} />
      ) : (
        <Line icon={CloudOff} text={t('forecast.weatherUnavailable')} />
      )}
      {precipPct !== null && <Line icon={Umbrella} text={t('forecast.precipitation', { percent: precipPct })} />}
      {air && <Line icon={Wind} text={t(`forecast.air.${air}`)} warning={['bad', 'very_bad', 'high'].includes(air)} />}
      {forecast.airStatus === 'unavailable' && <Line icon={Wind} text={t('forecast.airUnavailable')} />}
      {crowd && <Line icon={Users} text={t(`forecast.crowd.${crowd}`)} />}
    </>
  );
}
