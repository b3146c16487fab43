import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFeedback } from '../../hooks/common/useFeedback';
import { useQuery } from '../../hooks/common/useQuery';
import { sendRouteResult } from '../../hooks/common/useRouteResult';
import { SwitchRow } from '../common/SwitchRow';

/** A saved photo changes at once. An unsaved one is sent back to its editor as `changedAttachment`. */
export function FullPageSwitch({ attachment }) {
  const navigation = useNavigation();
  const { attachmentService } = useServices();
  const { translateMessage } = useLocalizer();
  const { showError } = useFeedback();
  const { data: savedAttachment } = useQuery(
    useCallback(
      () => attachmentService.findAttachment(attachment.id),
      [attachmentService, attachment.id],
    ),
  );

  function handleChange(isFullPage) {
    if (attachment.blockId) {
      attachmentService.setFullPage(attachment.id, isFullPage).catch(showError);
    } else {
      const changedAttachment = { ...attachment, isFullPage };
      navigation.setParams({ attachment: changedAttachment });
      sendRouteResult(navigation, { changedAttachment });
    }
  }

  return (
    <SwitchRow
      icon="fit-to-page-outline"
      title={translateMessage('attachments.fullPage')}
      description={translateMessage('attachments.fullPageHint')}
      value={(savedAttachment ?? attachment).isFullPage}
      onChange={handleChange}
    />
  );
}
