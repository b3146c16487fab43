import { Fragment } from 'react';
import { Text, useTheme } from 'react-native-paper';

import { layoutStyles } from '../common/layoutStyles';

/** `words` is the result of `createSearchExcerpt`. */
export function SearchExcerpt({ words }) {
  const { colors } = useTheme();
  const matchStyle = [
    layoutStyles.bold,
    { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  ];
  return (
    <Text variant="bodyMedium" numberOfLines={2}>
      {words.map(({ text, isMatch }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {isMatch ? <Text style={matchStyle}>{text}</Text> : text}
        </Fragment>
      ))}
    </Text>
  );
}
