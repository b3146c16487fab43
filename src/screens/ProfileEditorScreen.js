import { ActionButton } from '../components/common/ActionButton';
import { Notice } from '../components/common/Notice';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileEditorScreen() {
  const { translateMessage } = useLocalizer();
  const form = useProfileForm();
  const leaveScreen = useDiscardGuard(form.hasChanges);

  return (
    <ScreenLayout
      title={translateMessage('profile.editTitle')}
      footer={
        <ActionButton
          label={translateMessage('common.save')}
          onPress={() => form.submitForm(leaveScreen)}
        />
      }
    >
      <ProfileForm
        form={form}
        sections={['employeeSection', 'supervisorSection', 'signatureSection']}
      >
        <Notice message={translateMessage('profile.editHint')} />
      </ProfileForm>
    </ScreenLayout>
  );
}
