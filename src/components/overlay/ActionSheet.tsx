import { ScrollView } from 'react-native';

import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { MenuGroup } from '../MenuGroup';
import { MenuRow } from '../MenuRow';
import { hideActionSheet, type ActionSheetContent } from './overlay-store';
import { SheetPanel } from './SheetPanel';
import { TopLayer } from './TopLayer';

export function ActionSheet({ actions, title }: ActionSheetContent) {
  const styles = useStyles();
  return (
    <TopLayer label={title ?? 'Options'} onDismiss={hideActionSheet}>
      <SheetPanel onClose={hideActionSheet}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {title ? (
            <AppText role="heading" variant="cardTitle" align="center" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          <MenuGroup>
            {actions.map(({ onPress, ...action }) => (
              <MenuRow
                key={action.label}
                {...action}
                trailing={null}
                onPress={() => {
                  hideActionSheet();
                  onPress();
                }}
              />
            ))}
          </MenuGroup>
          <Button label="Cancel" variant="outline" onPress={hideActionSheet} />
        </ScrollView>
      </SheetPanel>
    </TopLayer>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.gutter },
}));
