/** Returns the `secondaryFab` of History. */
export function usePhotoImportAction() {
  return undefined;
}
