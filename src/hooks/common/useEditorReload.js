import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `reloadEditor(params)`, which starts the editor again from the stored data. Its screen
 * uses the `reloadCount` param as the editor's key.
 */
export function useEditorReload() {
  const navigation = useNavigation();
  const reloadCount = useRoute().params?.reloadCount ?? 0;
  return (params) => navigation.setParams({ ...params, reloadCount: reloadCount + 1 });
}
