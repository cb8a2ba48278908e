import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { listAutomationTemplates } from '@/domain/automations/templates';
import { groupBy } from '@/domain/collections';
import { useSettings } from '@/hooks/useSettings';
import { SIZES } from '@/theme';

import { getAutomationIcon } from './automationIcons';

export function TemplatesScreen() {
  const { navigate } = useNavigation();
  const templates = listAutomationTemplates(useSettings().defaultCurrency);
  return (
    <ScrollContent>
      {[...groupBy(templates, ({ group }) => group)].map(([group, groupTemplates]) => (
        <Section key={group} title={group}>
          <RowGroup>
            {groupTemplates.map((template) => (
              <Row
                key={template.name}
                title={template.name}
                subtitle={template.hint}
                leading={
                  <IconTile {...getAutomationIcon(template.actions)} size={SIZES.touchTarget} />
                }
                hasChevron
                onPress={() => navigate('AutomationEdit', { initialValues: template })}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollContent>
  );
}
