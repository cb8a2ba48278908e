import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';

import { ColorField } from '@/components/forms/ColorField';
import { OptionPickerRow } from '@/components/forms/OptionPickerRow';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { ACCENT_NAMES } from '@/domain/palette';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

const INLINE_SWATCHES_WIDTH = 216;
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactWindow();
  const swatches = (
    <View style={isCompact ? { paddingBottom: SPACING.sm } : { width: INLINE_SWATCHES_WIDTH }}>
      <ColorField
        label="Accent"
        names={ACCENT_NAMES}
        value={settings.accent}
        onChange={(accent) => updateSettings({ accent })}
      />
    </View>
  );
  return (
    <Section title="Appearance">
      <RowGroup>
        <OptionPickerRow
          icon={SunMoon}
          title="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <View>
          <Row icon={Palette} title="Accent" trailingControl={isCompact ? undefined : swatches} />
          {isCompact && swatches}
        </View>
      </RowGroup>
    </Section>
  );
}
