import { useState } from 'react';

import { DateTimeDialog } from '../components/common/DateTimeDialog';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ReportList } from '../components/history/ReportList';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useHistory } from '../hooks/history/useHistory';
import { usePhotoImportAction } from '../hooks/photoImport/usePhotoImportAction';

export function HistoryScreen({ navigation }) {
  const { translateMessage } = useLocalizer();
  const history = useHistory();
  const photoImportAction = usePhotoImportAction();
  const { today, period } = history;
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const openDatePicker = () => setIsDatePickerOpen(true);

  const searchAction = {
    icon: 'magnify',
    label: translateMessage('reportSearch.title'),
    onPress: () => navigation.navigate('ReportSearch'),
  };
  const monthlyPdfAction = {
    icon: 'file-pdf-box',
    showsLabel: true,
    label: translateMessage('history.monthlyPdf'),
    onPress: history.openMonthlyPdf,
  };

  return (
    <ScreenLayout
      title={translateMessage('tabs.history')}
      leadingAction={searchAction}
      secondaryFab={photoImportAction}
      actions={[monthlyPdfAction]}
      fab={{ icon: 'plus', label: translateMessage('history.newReport'), onPress: openDatePicker }}
    >
      <ReportList history={history} onCreate={openDatePicker} />
      {isDatePickerOpen && (
        <DateTimeDialog
          mode="date"
          title={translateMessage('history.reportDate')}
          value={period.endDate < today ? period.endDate : today}
          onConfirm={history.openPickedDate}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
