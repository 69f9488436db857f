import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { SubmitButton, SubmitMessages } from '@/components/form';
import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { formatCount } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';

import { RosterFileGuide } from './RosterFileGuide';
import { RosterPreview } from './RosterPreview';
import { useRosterImport } from './use-roster-import';

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>) {
  const { preview, errorMessage, chooseFile, isChoosing, confirmImport, isImporting } =
    useRosterImport(handleImport);
  const addedCount = preview?.report.added.count ?? 0;

  function handleImport(importedCount: number) {
    showToast(`${formatCount(importedCount, 'person', 'people')} added to the roster`);
    if (navigation.isFocused()) navigation.popTo('Roster');
  }

  const footer = (
    <Footer>
      <SubmitMessages errorMessage={errorMessage} />
      {addedCount > 0 ? (
        <>
          <SubmitButton
            label={`Add ${formatCount(addedCount, 'person', 'people')}`}
            busy={isImporting}
            onPress={confirmImport}
          />
          <Button
            compact
            label="Choose another file"
            variant="text"
            disabled={isImporting}
            onPress={chooseFile}
          />
        </>
      ) : (
        <SubmitButton
          label={preview || errorMessage ? 'Choose another file' : 'Choose a CSV file'}
          icon="document-text-outline"
          busy={isChoosing}
          onPress={chooseFile}
        />
      )}
    </Footer>
  );
  const subtitle = preview?.fileName ?? 'You’ll see a preview first';
  return (
    <Screen header={<Header back="close" title="Import a roster" subtitle={subtitle} />} footer={footer}>
      <ScrollContent key={subtitle}>
        {preview ? <RosterPreview report={preview.report} /> : <RosterFileGuide />}
      </ScrollContent>
    </Screen>
  );
}
