import { useCallback } from 'react';

import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SearchField } from '../components/common/SearchField';
import { ReportCard } from '../components/history/ReportCard';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useServices } from '../contexts/ServicesContext';
import { returnRouteResult } from '../hooks/useRouteResult';
import { useSearch } from '../hooks/useSearch';

/** With the `isPicker` param, the chosen report is returned to the Report editor to be copied. */
export function ReportSearchScreen({ navigation, route }) {
  const isPicker = route.params?.isPicker;
  const { translateMessage } = useLocalizer();
  const search = useSearch(useServices().reportService.searchReports);

  const selectReport = useCallback(
    ({ id }) =>
      isPicker
        ? returnRouteResult(navigation, 'ReportEditor', { sourceReportId: id })
        : navigation.navigate('ReportEditor', { reportId: id }),
    [navigation, isPicker],
  );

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
        query={search.query}
        renderItem={({ item }) => <ReportCard {...item} onOpen={selectReport} />}
        onEndReached={search.loadMore}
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
