import { RECORD_TYPES, VALUE_TYPES } from './recordTypes';
import { pickExportedValues } from '../../domain/valueDefinitions';
import { mapValues } from '../../utils/collections';

const PAGE_ROW_COUNT = 200;

/**
 * Returns `loadSnapshot(onPage)`, which resolves to a consistent `snapshot` of the user's data and the
 * `revision` of `changeService` that it has. It holds the database queue for one page at a time,
 * awaits `onPage()` outside it, and starts again if a write comes in between.
 */
export function createSnapshotLoader(dependencies) {
  const { profileRepository, changeService, getCurrentTime } = dependencies;

  return async function loadSnapshot(onPage) {
    const revision = changeService.getRevision();
    const isCurrent = () => revision === changeService.getRevision();
    const snapshot = {
      exportedAt: getCurrentTime().toISOString(),
      profile: await profileRepository.findProfile(),
      records: mapValues(RECORD_TYPES, () => []),
    };
    for (const [typeName, { repositoryName, definitions }] of Object.entries(VALUE_TYPES)) {
      const values = await dependencies[repositoryName].getValues();
      snapshot[typeName] = pickExportedValues(definitions, values);
    }
    for (const [typeName, records] of Object.entries(snapshot.records)) {
      const repository = dependencies[RECORD_TYPES[typeName].repositoryName];
      let page;
      do {
        await onPage();
        page = await repository.listRecordsAfter(records.at(-1)?.id ?? null, PAGE_ROW_COUNT);
        records.push(...page);
      } while (page.length === PAGE_ROW_COUNT && isCurrent());
    }
    return isCurrent() ? { snapshot, revision } : loadSnapshot(onPage);
  };
}
