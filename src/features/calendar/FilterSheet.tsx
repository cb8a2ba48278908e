import { Sheet } from '@/components/sheets/Sheet';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Switch } from '@/components/ui/Switch';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { useCalendarView } from './calendarStore';
import { useZoomLevel, ZOOM_LEVELS } from './grid/useZoomLevel';
import { ITEM_APPEARANCES, ITEM_TYPES } from './items/itemAppearance';

const ZOOM_OPTIONS = [
  { value: ZOOM_LEVELS.min, label: 'Compact' },
  { value: ZOOM_LEVELS.standard, label: 'Standard' },
  { value: ZOOM_LEVELS.max, label: 'Roomy' },
];

export function FilterSheet() {
  const { calendarFilters } = useSettings();
  const updateSettings = useUpdateSettings();
  const view = useCalendarView();
  const { zoom, setZoom } = useZoomLevel();
  return (
    <Sheet title="Show in the calendar">
      <RowGroup>
        {ITEM_TYPES.map((type) => {
          const { filterLabel, icon, color } = ITEM_APPEARANCES[type];
          const setIsShown = (isShown: boolean) =>
            updateSettings({ calendarFilters: { ...calendarFilters, [type]: isShown } });
          return (
            <Row
              key={type}
              title={filterLabel}
              leading={<IconTile icon={icon} color={color} size={32} />}
              trailingControl={
                <Switch label={filterLabel} value={calendarFilters[type]} onChange={setIsShown} />
              }
            />
          );
        })}
      </RowGroup>
      {(view === 'day' || view === 'week') && (
        <Section title="Hour height" detail="Or pinch the grid">
          <SegmentedControl
            label="Hour height"
            options={ZOOM_OPTIONS}
            value={zoom}
            onChange={setZoom}
          />
        </Section>
      )}
    </Sheet>
  );
}
