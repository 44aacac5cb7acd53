import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';

export function TryOnButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="neutral"
      size="small"
      icon="auto-fix"
      label="Try on"
      onPress={() => navigation.navigate('TryOn')}
    />
  );
}
