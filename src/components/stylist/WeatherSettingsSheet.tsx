import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import type { LocationResult } from '../../services/device/deviceServices';
import { playSuccessHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { useUser } from '../../stores/recordHooks';
import { spacing } from '../../styles/metrics';
import type { User } from '../../types/records';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChoiceChips, type Choice } from '../common/ChoiceChips';
import { Field } from '../common/Field';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const UNIT_CHOICES: Choice<User['units']>[] = [
  { value: 'C', label: 'Celsius (°C)' },
  { value: 'F', label: 'Fahrenheit (°F)' },
];

type Props = { isOpen: boolean; onClose: () => void };

export function WeatherSettingsSheet({ isOpen, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Weather"
      description="The stylist dresses you for this forecast."
      isOpen={isOpen}
      onClose={onClose}
    >
      <WeatherSettingsForm onClose={onClose} />
    </Sheet>
  );
}

function WeatherSettingsForm({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const { weatherStore, recordActions, services } = useUserStores();
  const user = useUser();
  const savedCity = user.locationMode === 'city' ? (user.city ?? '') : '';
  const [city, setCity] = useState(savedCity);
  const [cityError, setCityError] = useState<string | null>(null);
  const [isCheckingCity, setIsCheckingCity] = useState(false);
  const [locationStatus, setLocationStatus] = useState<LocationResult['status'] | 'locating' | null>(null);
  const isCityChanged = city.trim() !== '' && city.trim() !== savedCity;

  function finishSelection(): void {
    playSuccessHaptic();
    onClose();
  }

  async function handleDeviceLocationPress(): Promise<void> {
    setLocationStatus('locating');
    const status = await weatherStore.actions.selectDeviceLocation();
    setLocationStatus(status);
    if (status === 'located') finishSelection();
  }

  async function handleSubmit(): Promise<void> {
    if (!isCityChanged) return onClose();
    setIsCheckingCity(true);
    const isKnown = await weatherStore.actions.selectCity(city.trim());
    setIsCheckingCity(false);
    if (isKnown) finishSelection();
    else setCityError(getErrorCodeMessage('unknown_city'));
  }

  function handleCityChange(text: string): void {
    setCity(text);
    setCityError(null);
  }

  return (
    <View style={styles.form}>
      <OptionRow
        icon="crosshairs-gps"
        title="Use my location"
        description={locationStatus === 'locating' ? 'Finding you…' : 'Only your rough area is saved'}
        isSelected={user.locationMode === 'device' && user.lat !== null}
        isDisabled={locationStatus === 'locating'}
        onPress={handleDeviceLocationPress}
      />
      <TextField
        label="City"
        icon="magnify"
        placeholder="Or type a city"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="done"
        maxLength={LIMITS.cityLength}
        value={city}
        errorMessage={cityError}
        onChangeText={handleCityChange}
        onSubmitEditing={handleSubmit}
      />
      {/* Below the field, which a banner above it would push under a small phone's keyboard. */}
      {locationStatus === 'denied' && (
        <Banner
          icon="map-marker-off-outline"
          message="Location access is off. Enter your city instead."
          actionLabel="Open settings"
          onPress={services.openSystemSettings}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Banner icon="map-marker-question-outline" message="We couldn’t find you. Enter your city instead." />
      )}
      <Field label="Temperature">
        <ChoiceChips
          choices={UNIT_CHOICES}
          selectedValues={[user.units]}
          onToggle={(units) => recordActions.updateRecord('user', user.id, { units })}
        />
      </Field>
      <Button
        label={isCityChanged ? 'Save city' : 'Done'}
        isLoading={isCheckingCity}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
