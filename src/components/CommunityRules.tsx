import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** `rules` holds one rule a line. */
export function CommunityRules({ rules }: { rules: string }) {
  const lines = rules.split('\n').filter((line) => line.trim());

  return (
    <Card>
      <Column gap="md">
        {lines.map((line, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Icon inline name="checkmark-circle" color="accent" />
            <Column fill>
              <AppText>{line.trim()}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
