import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button } from '@/components/Button';
import { SubmitButton, SubmitMessages } from '@/components/form';
import { Row } from '@/components/Layout';
import { createStyles } from '@/theme';

import { stepNames } from './steps';
import type { ListingEditor } from './use-listing-editor';

type EditorFooterProps = { editor: ListingEditor };

export function EditorFooter({ editor }: EditorFooterProps) {
  const { isUnfinished, unfinishedReason } = editor.photos;
  return (
    <>
      {editor.isDraft && <StepProgress stepIndex={editor.stepIndex} />}
      <SubmitMessages errorMessage={editor.errorMessage} disabledReason={unfinishedReason} />
      {editor.isDraft ? (
        <DraftButtons editor={editor} />
      ) : (
        <SubmitButton
          label="Save changes"
          disabled={isUnfinished}
          busy={editor.isSaving}
          onPress={editor.saveChanges}
        />
      )}
    </>
  );
}

/** Next works during an upload and offline, because it sends nothing. */
function DraftButtons({ editor }: EditorFooterProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isSaving, isPublishing, openNextStep } = editor;
  const isDisabled = editor.photos.isUnfinished || isSaving;
  return (
    <Row wrap gap="md">
      {(isOnline || openNextStep) && (
        <SubmitButton
          variant="outline"
          label="Save draft"
          disabled={isDisabled}
          busy={isSaving && !isPublishing}
          onPress={editor.saveDraft}
          style={styles.secondaryButton}
        />
      )}
      {openNextStep ? (
        <Button label="Next" disabled={isSaving} onPress={openNextStep} style={styles.primaryButton} />
      ) : (
        <SubmitButton
          label="Publish"
          disabled={isDisabled}
          busy={isPublishing}
          onPress={editor.publishDraft}
          style={styles.primaryButton}
        />
      )}
    </Row>
  );
}

function StepProgress({ stepIndex }: { stepIndex: number }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.progress}>
      {stepNames.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Each button fills its line when large text wraps the row.
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 10 },
  progress: { position: 'absolute', top: -1, right: 0, left: 0, backgroundColor: colors.surface },
  segment: { flex: 1, height: 3, backgroundColor: colors.surfaceMuted },
  reachedSegment: { backgroundColor: colors.accent },
}));
