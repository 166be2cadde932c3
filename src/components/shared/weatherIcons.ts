import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';

import type { WeatherCondition } from '@/domain/days/dayOut';

export const WEATHER_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  cloud: Cloud,
  rain: CloudRain,
  snow: Snowflake,
  wind: Wind,
  fog: CloudFog,
  mixed: CloudSunRain,
};
