import { useDeferredValue, useRef } from 'react';

import { HistoryHeader } from './HistoryHeader';
import { MonthHeading } from './MonthHeading';
import { ReportCard } from './ReportCard';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { groupMonthTotals } from '../../domain/calendar';
import { NativeAdCard } from '../ads/NativeAdCard';
import { BackupNotice } from '../backup/BackupNotice';
import { ActionButton } from '../common/ActionButton';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';

const ROW_INDEX_BEFORE_AD = 2;
// The calendar fills most of the first screen.
const INITIAL_ROW_COUNTS = { week: 5, month: 3, year: 4 };

// Cards have no state, so a change of period updates the mounted ones instead of replacing them.
const getRowKey = (_, index) => String(index);

/** The scrolling content of History. `history` is the result of `useHistory`. */
export function ReportList({ history, onCreate }) {
  const { translateMessage } = useLocalizer();
  const { query, nativeAd, openReport, deleteReport, selectMonth } = history;
  const calendar = query.data;
  const periodType = (calendar ?? history).period.type;
  const monthTotals = calendar && periodType === 'year' ? groupMonthTotals(calendar) : null;
  const initialRowCount = INITIAL_ROW_COUNTS[periodType];
  // After a change of type, the rows below the first screen are mounted in a later render.
  const isNewType = useDeferredValue(periodType) !== periodType;
  const rows = isNewType
    ? calendar?.reportSummaries.slice(0, initialRowCount)
    : calendar?.reportSummaries;
  const listRef = useRef(null);

  function handleMonthPress(date) {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    selectMonth(date);
  }

  const renderHeadings = (nextReportDate) =>
    monthTotals
      ?.get(nextReportDate)
      ?.map(({ date, totals }) => (
        <MonthHeading key={date} date={date} totals={totals} onPress={handleMonthPress} />
      ));

  const renderRow = ({ item, index }) => (
    <>
      {renderHeadings(item.date)}
      <ReportCard {...item} onOpen={openReport} onDelete={deleteReport} />
      {index === 0 && <BackupNotice />}
      {nativeAd && index === ROW_INDEX_BEFORE_AD && <NativeAdCard ad={nativeAd} />}
    </>
  );

  const emptyState = (
    <>
      <BackupNotice />
      <EmptyState
        // Below a month's calendar, an icon would push the title behind the floating buttons.
        icon={periodType !== 'month' && 'clipboard-text-outline'}
        title={translateMessage('history.emptyTitle')}
        message={translateMessage('history.emptyMessage')}
      >
        <ActionButton
          mode="tonal"
          label={translateMessage('history.createReport')}
          onPress={onCreate}
        />
      </EmptyState>
    </>
  );

  return (
    <CardList
      hasFab
      ref={listRef}
      query={{ ...query, data: rows }}
      keyExtractor={getRowKey}
      initialNumToRender={initialRowCount}
      windowSize={3}
      ListHeaderComponent={<HistoryHeader history={history} />}
      ListFooterComponent={<>{renderHeadings(undefined)}</>}
      renderItem={renderRow}
      emptyState={emptyState}
    />
  );
}
