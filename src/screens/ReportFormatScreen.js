import { ActionButton } from '../components/common/ActionButton';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SecondaryText } from '../components/common/SecondaryText';
import { SectionCard } from '../components/common/SectionCard';
import { CropDialog } from '../components/reportFormat/CropDialog';
import { FormatField } from '../components/reportFormat/FormatField';
import { FormatPreview } from '../components/reportFormat/FormatPreview';
import { LetterheadCard } from '../components/reportFormat/LetterheadCard';
import { SignersCard } from '../components/reportFormat/SignersCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { useQuery } from '../hooks/common/useQuery';
import { useReportFormatEditor } from '../hooks/export/useReportFormatEditor';

export function ReportFormatScreen() {
  const { translateMessage } = useLocalizer();
  const query = useQuery(useServices().reportFormatService.getReportFormat, { isLive: false });
  return query.data ? (
    <ReportFormatEditor savedFormat={query.data} />
  ) : (
    <ScreenLayout title={translateMessage('reportFormat.title')}>
      <QueryView query={query} />
    </ScreenLayout>
  );
}

function ReportFormatEditor({ savedFormat }) {
  const { translateMessage } = useLocalizer();
  const editor = useReportFormatEditor(savedFormat);
  return (
    <ScreenLayout
      title={translateMessage('reportFormat.title')}
      footer={
        <ActionButton
          label={translateMessage('common.save')}
          disabled={!editor.isValid}
          onPress={editor.saveFormat}
        />
      }
    >
      <ScrollContent>
        <FormatPreview reportFormat={editor.reportFormat} isValid={editor.isValid} />
        <LetterheadCard editor={editor} />
        <SectionCard title={translateMessage('reportFormat.titleSection')}>
          <FormatField editor={editor} fieldName="title" />
          <SecondaryText>{translateMessage('reportFormat.titleHint')}</SecondaryText>
        </SectionCard>
        <SignersCard editor={editor} />
      </ScrollContent>
      {editor.cropRequest && <CropDialog {...editor.cropRequest} />}
    </ScreenLayout>
  );
}
