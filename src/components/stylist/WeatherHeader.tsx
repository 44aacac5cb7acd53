import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDateFormatter } from '../../domain/dates';
import { formatDegrees, type ForecastDay, type WeatherSnapshot } from '../../domain/weather';
import { useUser } from '../../stores/recordHooks';
import type { WeatherFailure, WeatherState } from '../../stores/weatherStore';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { fontFamilies } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';

const WEATHER_ICONS = new Map<string, IconName>([
  ['clear', 'weather-sunny'],
  ['partly-cloudy', 'weather-partly-cloudy'],
  ['fog', 'weather-fog'],
  ['wind', 'weather-windy'],
  ['rain', 'weather-pouring'],
  ['storm', 'weather-lightning-rainy'],
  ['snow', 'weather-snowy'],
]);

const FAILURES: Record<WeatherFailure, { icon: IconName; message: string }> = {
  locationDenied: { icon: 'map-marker-off-outline', message: 'Location is off. Enter your city.' },
  noLocation: { icon: 'map-marker-outline', message: 'Enter your city for the forecast' },
  unknownCity: { icon: 'map-marker-question-outline', message: 'We couldn’t find that city' },
  unavailable: { icon: 'weather-cloudy-alert', message: 'Forecast unavailable right now' },
};

const MIN_SHOWN_PRECIP_PROB = 30;
const formatWeekday = createDateFormatter({ weekday: 'short' });

type Props = { weather: WeatherState; onPress: () => void };

function getWeatherIcon({ icon }: ForecastDay): IconName {
  return WEATHER_ICONS.get(icon) ?? 'weather-cloudy';
}

function describeDay({ conditions, precipProb }: ForecastDay, { location }: WeatherSnapshot): string {
  const chance = precipProb >= MIN_SHOWN_PRECIP_PROB ? `, ${Math.round(precipProb)}%` : '';
  return `${conditions}${chance} · ${'city' in location ? location.city : 'Near you'}`;
}

export function WeatherHeader({ weather, onPress }: Props): ReactElement {
  const { units } = useUser();
  const touchableProps = { onPress, accessibilityHint: 'Sets the location and the temperature unit' };

  if (weather.status === 'loading') {
    return (
      <Touchable aria-label="Weather: loading" {...touchableProps}>
        <Skeleton style={styles.header} />
      </Touchable>
    );
  }

  const [today, ...nextDays] = weather.status === 'available' ? weather.snapshot.days : [];
  if (weather.status !== 'available' || today === undefined) {
    const { icon, message } = FAILURES[weather.status === 'available' ? 'unavailable' : weather.status];
    return (
      <Touchable
        aria-label={`Weather: ${message}`}
        style={[styles.header, styles.failure]}
        {...touchableProps}
      >
        <Icon name={icon} size={34} color="textSecondary" />
        <View style={layoutStyles.fill}>
          <AppText variant="heading">—</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    );
  }

  const [high, low] = [formatDegrees(today.tempMax, units), formatDegrees(today.tempMin, units)];
  const description = describeDay(today, weather.snapshot);
  return (
    <Touchable
      aria-label={`Weather: high ${high}${units}, low ${low}${units}, ${description}`}
      style={styles.header}
      {...touchableProps}
    >
      <Icon name={getWeatherIcon(today)} size={38} />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" numberOfLines={1}>
          {high}
          {units}
          <AppText variant="heading" color="textSecondary" style={styles.low}>{` / ${low}`}</AppText>
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      {nextDays.map((day, index) => (
        <View key={index} style={styles.nextDay}>
          <AppText variant="small" color="textSecondary">
            {formatWeekday(day.date)}
          </AppText>
          <Icon name={getWeatherIcon(day)} size={20} />
          <AppText variant="smallStrong">{formatDegrees(day.tempMax, units)}</AppText>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.sky,
  },
  failure: { backgroundColor: colors.tile },
  low: { fontFamily: fontFamilies.regular },
  nextDay: { minWidth: 32, alignItems: 'center' },
});
