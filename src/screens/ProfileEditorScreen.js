import { ActionButton } from '../components/common/ActionButton';
import { Notice } from '../components/common/Notice';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useDiscardGuard } from '../hooks/common/useDiscardGuard';
import { useProfileForm } from '../hooks/profile/useProfileForm';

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
          onPress={() => form.submitForm({ onSaved: leaveScreen })}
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
