import { useNavigation } from '@react-navigation/native';

/** Returns `openAbsence(date)`, which edits the absence of `date` or starts a new one on it. */
export function useOpenAbsence() {
  const navigation = useNavigation();
  return (date) => navigation.navigate('AbsenceEditor', { date });
}
