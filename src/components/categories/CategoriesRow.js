import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '../../contexts/LocalizerContext';
import { ListRow } from '../common/ListRow';

/** The row of Profile that opens the list of categories. */
export function CategoriesRow() {
  const navigation = useNavigation();
  const { translateMessage } = useLocalizer();
  return (
    <ListRow
      icon="shape-outline"
      title={translateMessage('categories.title')}
      description={translateMessage('categories.rowHint')}
      onPress={() => navigation.navigate('CategoryList')}
    />
  );
}
