import { useCallback } from 'react';

import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SearchField } from '../components/common/SearchField';
import { ReportCard } from '../components/history/ReportCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { returnRouteResult } from '../hooks/common/useRouteResult';
import { useSearch } from '../hooks/common/useSearch';
import { useOpenReport } from '../hooks/report/useOpenReport';

/** With the `copyDate` param, the chosen report is returned to that day's editor to be copied. */
export function ReportSearchScreen({ navigation, route }) {
  const copyDate = route.params?.copyDate;
  const isPicker = copyDate !== undefined;
  const { translateMessage } = useLocalizer();
  const { reportService } = useServices();
  const openReport = useOpenReport();
  const search = useSearch(
    useCallback(
      (query, limit) => reportService.searchReports(query, limit, copyDate),
      [reportService, copyDate],
    ),
  );

  const selectReport = ({ id, date }) =>
    isPicker ? returnRouteResult(navigation, { copiedReportId: id }) : openReport(date);

  return (
    <ScreenLayout
      title={translateMessage(isPicker ? 'reportSearch.copyTitle' : 'reportSearch.title')}
    >
      <SearchField
        label={translateMessage('reportSearch.title')}

        value={search.searchText}
        onChangeText={search.changeSearchText}
        autoFocus={!isPicker}
      />
      <CardList
        {...search.listProps}
        renderItem={({ item }) => <ReportCard {...item} onOpen={selectReport} />}
        emptyState={
          <EmptyState
            icon="magnify"
            title={translateMessage('reportSearch.emptyTitle')}
            message={translateMessage('reportSearch.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
