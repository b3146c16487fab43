import { ScrollView } from 'react-native';

import { layoutStyles } from './layoutStyles';

/** The scrolling, width-limited body of a screen. */
export function ScrollContent(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.content}
      {...props}
    />
  );
}
