import type { DeviceValue } from '@/database/deviceValues';
import { useDeviceValue } from '@/hooks/useDeviceValue';

export const ZOOM_LEVELS = { min: 0.6, standard: 1, max: 2 };

const CALENDAR_ZOOM: DeviceValue<number> = {
  key: 'calendarZoom',
  defaultValue: ZOOM_LEVELS.standard,
};

/** `zoom` multiplies the height of an hour. It is kept per device, since screen sizes differ. */
export function useZoomLevel() {
  const [zoom = CALENDAR_ZOOM.defaultValue, storeZoom] = useDeviceValue(CALENDAR_ZOOM);
  return { zoom, setZoom: (nextZoom: number) => void storeZoom(nextZoom) };
}
