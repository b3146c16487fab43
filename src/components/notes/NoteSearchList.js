import { NoteCard } from './NoteCard';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSearch } from '../../hooks/common/useSearch';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';

/** A search bar above the note cards. `header` scrolls with them and hides during a search. */
export function NoteSearchList({ header, onSelect }) {
  const { translateMessage } = useLocalizer();
  const search = useSearch(useServices().noteService.searchNotes);
  const emptyKeyPrefix = search.isFiltered ? 'notes.noMatch' : 'notes.empty';

  return (
    <>
      <SearchField
        label={translateMessage('notes.search')}
        value={search.searchText}
        onChangeText={search.changeSearchText}
      />
      <CardList
        {...search.listProps}
        ListHeaderComponent={search.isFiltered ? null : header}
        renderItem={({ item }) => <NoteCard {...item} onSelect={onSelect} />}
        emptyState={
          <EmptyState
            icon={search.isFiltered ? 'magnify' : 'note-text-outline'}
            title={translateMessage(`${emptyKeyPrefix}Title`)}
            message={translateMessage(`${emptyKeyPrefix}Message`)}
          />
        }
      />
    </>
  );
}
