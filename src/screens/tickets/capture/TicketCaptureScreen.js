import { useCallback, useState } from 'react';

import { ListPlaceholder, ScreenContainer, TitleBar } from '../../../components/ui';
import { translate } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/errorText';
import { CameraStep } from './camera/CameraStep';
import { DiscardSheet } from './DiscardSheet';
import { FormStep } from './form/FormStep';
import { useExitGuard } from './useExitGuard';
import { useOpenedDraft } from './useOpenedDraft';

function DraftSteps({ draft, isRestored, isFinished, onClose }) {
  const [hasSeenForm, setHasSeenForm] = useState(draft.mode !== 'new' || isRestored);
  const [isCameraOpen, setIsCameraOpen] = useState(!hasSeenForm);
  const isCameraOverForm = isCameraOpen && hasSeenForm;

  const showCamera = useCallback(() => setIsCameraOpen(true), []);

  function showForm() {
    setHasSeenForm(true);
    setIsCameraOpen(false);
  }

  const exitGuard = useExitGuard({
    draft,
    isFinished,
    onBack: isCameraOverForm ? showForm : undefined,
  });

  return (
    <>
      {isCameraOpen ? (
        <CameraStep draft={draft} onNext={showForm} onClose={onClose} />
      ) : (
        <FormStep draft={draft} isRestored={isRestored} onAddPhoto={showCamera} onClose={onClose} />
      )}
      <DiscardSheet
        mode={draft.mode}
        isOpen={exitGuard.isConfirming}
        onDiscard={exitGuard.confirmExit}
        onClose={exitGuard.cancelExit}
      />
    </>
  );
}

export function TicketCaptureScreen({ navigation, route }) {
  const { draft, isRestored, isFinished, errorCode } = useOpenedDraft(route.params ?? {});
  const closeScreen = () => navigation.goBack();

  if (draft) {
    return (
      <DraftSteps
        key={draft.ticketId}
        draft={draft}
        isRestored={isRestored}
        isFinished={isFinished}
        onClose={closeScreen}
      />
    );
  }
  return (
    <ScreenContainer header={<TitleBar title={translate('capture.title')} onClose={closeScreen} />}>
      {errorCode && (
        <ListPlaceholder
          icon="alert-circle-outline"
          tone="warning"
          title={translate('capture.openFailed')}
          message={translateErrorCode(errorCode)}
          action={{ label: translate('common.back'), onPress: closeScreen }}
        />
      )}
    </ScreenContainer>
  );
}
