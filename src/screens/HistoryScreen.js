import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NativeAdCard } from '../components/ads/NativeAdCard';
import { BackupNotice } from '../components/backup/BackupNotice';
import { ActionButton } from '../components/common/ActionButton';
import { CardList } from '../components/common/CardList';
import { DateTimeDialog } from '../components/common/DateTimeDialog';
import { EmptyState } from '../components/common/EmptyState';
import { PeriodNavigator } from '../components/common/PeriodNavigator';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { PeriodSummary } from '../components/history/PeriodSummary';
import { ReportCard } from '../components/history/ReportCard';
import { WeekOverview } from '../components/history/WeekOverview';
import { SPACE } from '../constants/tokens';
import { useLocalizer } from '../contexts/LocalizerContext';
import { PERIOD_TYPES } from '../domain/periods';
import { useHistory } from '../hooks/history/useHistory';
import { usePhotoImportAction } from '../hooks/photoImport/usePhotoImportAction';

const ROW_INDEX_BEFORE_AD = 2;

export function HistoryScreen({ navigation }) {
  const { translateMessage, createOptions } = useLocalizer();
  const history = useHistory();
  const photoImportAction = usePhotoImportAction();
  const { today, period, loadedPeriod, query, nativeAd, openReport } = history;
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const openDatePicker = () => setIsDatePickerOpen(true);
  const openSummary = useCallback(({ date }) => openReport(date), [openReport]);
  const summaries = query.data ?? [];
  const latestDate = period.endDate < today ? period.endDate : today;

  const searchAction = {
    icon: 'magnify',
    label: translateMessage('reportSearch.title'),
    onPress: () => navigation.navigate('ReportSearch'),
  };
  const monthlyPdfAction = {
    icon: 'file-pdf-box',
    showsLabel: true,
    label: translateMessage('history.monthlyPdf'),
    onPress: () =>
      navigation.navigate('MonthlyPdf', {
        date: period.startDate > today ? period.startDate : latestDate,
      }),
  };

  const header = (
    <View style={styles.header}>
      <View>
        <SegmentedControl
          label={translateMessage('periods.label')}
          options={createOptions(PERIOD_TYPES, 'periods')}
          value={period.type}
          onChange={history.setPeriodType}
        />
        <PeriodNavigator period={period} onChange={history.selectPeriod} />
      </View>
      {loadedPeriod?.type === 'week' && (
        <WeekOverview
          period={loadedPeriod}
          summaries={summaries}
          today={today}
          onSelectDate={openReport}
        />
      )}
      {summaries.length > 0 && <PeriodSummary summaries={summaries} />}
    </View>
  );

  return (
    <ScreenLayout
      title={translateMessage('tabs.history')}
      leadingAction={searchAction}
      secondaryFab={photoImportAction}
      actions={[monthlyPdfAction]}
      fab={{ icon: 'plus', label: translateMessage('history.newReport'), onPress: openDatePicker }}
    >
      <CardList
        hasFab
        query={query}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <>
            <ReportCard {...item} onOpen={openSummary} onDelete={history.deleteReport} />
            {index === 0 && <BackupNotice />}
            {nativeAd && index === ROW_INDEX_BEFORE_AD && <NativeAdCard ad={nativeAd} />}
          </>
        )}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={translateMessage('history.emptyTitle')}
            message={translateMessage('history.emptyMessage')}
          >
            <ActionButton
              mode="tonal"
              label={translateMessage('history.createReport')}
              onPress={openDatePicker}
            />
          </EmptyState>
        }
      />
      {isDatePickerOpen && (
        <DateTimeDialog
          mode="date"
          title={translateMessage('history.reportDate')}
          value={latestDate}
          onConfirm={history.openPickedDate}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
});
