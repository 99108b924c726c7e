import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Sensors } from '../../core/ports/sensor';
import { services } from '../../state/services';

/** The device's Bluetooth, once its code has loaded. Loading it asks for nothing. */
export function useSensors(): Sensors | undefined {
  const [sensors, setSensors] = useState<Sensors>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    services().loadSensors().then(setSensors, showBoundary);
  }, [showBoundary]);
  return sensors;
}
