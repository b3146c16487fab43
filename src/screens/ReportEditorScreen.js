import { useState } from 'react';

import { DateTimeDialog } from '../components/common/DateTimeDialog';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { BlockList } from '../components/report/BlockList';
import { EmptyReport } from '../components/report/EmptyReport';
import { ReportFooter } from '../components/report/ReportFooter';
import { ReportHeaderCard } from '../components/report/ReportHeaderCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useProfile } from '../contexts/ProfileContext';
import { findDifferingProfileFields } from '../domain/profile';
import { useReportEditor } from '../hooks/report/useReportEditor';

export function ReportEditorScreen({ route }) {
  const { translateMessage } = useLocalizer();
  const { profile } = useProfile();
  const editor = useReportEditor(route.params.date);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const report = editor.query.data;

  const menuItems = [
    {
      icon: 'content-copy',
      label: translateMessage('report.copyFromReport'),
      onPress: editor.chooseCopiedReport,
    },
    report?.id && {
      icon: 'calendar-edit',
      label: translateMessage('report.changeDate'),
      onPress: () => editor.requestEdit(() => setIsDatePickerOpen(true)),
    },
    report?.id && {
      icon: 'delete-outline',
      label: translateMessage('report.deleteReport'),
      onPress: () => editor.deleteReport(report),
    },
  ].filter(Boolean);

  const renderReport = () => (
    <ScrollContent>
      <ReportHeaderCard
        report={report}
        onDateChange={editor.showDate}
        onTemplateChange={editor.setTemplate}
      />
      {report.status === 'draft' &&
        findDifferingProfileFields(report.profileSnapshot, profile).length > 0 && (
          <Notice
            message={translateMessage('report.profileChanged')}
            action={{
              label: translateMessage('report.useCurrentProfile'),
              onPress: editor.refreshProfileSnapshot,
            }}
          />
        )}
      {report.blocks.length > 0 ? (
        <BlockList
          report={report}
          onOpen={editor.openBlock}
          onDuplicate={editor.duplicateBlock}
          onDelete={editor.deleteBlock}
        />
      ) : (
        <EmptyReport report={report} onCopy={editor.copyReport} />
      )}
      {isDatePickerOpen && (
        <DateTimeDialog
          mode="date"
          title={translateMessage('history.reportDate')}
          value={report.date}
          onConfirm={editor.changeDate}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </ScrollContent>
  );

  return (
    <ScreenLayout
      title={translateMessage('report.title')}
      actions={report && [{ label: translateMessage('common.moreActions'), menuItems }]}
      footer={report && <ReportFooter report={report} editor={editor} />}
    >
      <QueryView query={editor.query}>{renderReport}</QueryView>
    </ScreenLayout>
  );
}
