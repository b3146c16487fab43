import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { createInitialRoutes } from './initialRoutes';
import { TabNavigator } from './TabNavigator';
import { useProfile } from '../contexts/ProfileContext';
import { AboutScreen } from '../screens/AboutScreen';
import { AbsenceEditorScreen } from '../screens/AbsenceEditorScreen';
import { AttachmentViewerScreen } from '../screens/AttachmentViewerScreen';
import { AutomaticBackupScreen } from '../screens/AutomaticBackupScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BlockEditorScreen } from '../screens/BlockEditorScreen';
import { CategoryEditorScreen } from '../screens/CategoryEditorScreen';
import { CategoryListScreen } from '../screens/CategoryListScreen';
import { CategoryTasksScreen } from '../screens/CategoryTasksScreen';
import { MonthlyPdfScreen } from '../screens/MonthlyPdfScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { NotePickerScreen } from '../screens/NotePickerScreen';
import { PdfPreviewScreen } from '../screens/PdfPreviewScreen';
import { PhotoImportScreen } from '../screens/PhotoImportScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ReportEditorScreen } from '../screens/ReportEditorScreen';
import { ReportFormatScreen } from '../screens/ReportFormatScreen';
import { ReportSearchScreen } from '../screens/ReportSearchScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ScanTextScreen } from '../screens/ScanTextScreen';
import { SummaryNotePickerScreen } from '../screens/SummaryNotePickerScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { VoiceRecorderScreen } from '../screens/VoiceRecorderScreen';

const Stack = createStackNavigator();

// A getter defers the evaluation of a screen's modules until it is opened.
const SCREEN_GETTERS = {
  Tabs: () => TabNavigator,
  ProfileSetup: () => ProfileSetupScreen,
  ProfileEditor: () => ProfileEditorScreen,
  ReportEditor: () => ReportEditorScreen,
  ReportSearch: () => ReportSearchScreen,
  BlockEditor: () => BlockEditorScreen,
  AttachmentViewer: () => AttachmentViewerScreen,
  MonthlyPdf: () => MonthlyPdfScreen,
  PdfPreview: () => PdfPreviewScreen,
  NoteEditor: () => NoteEditorScreen,
  NotePicker: () => NotePickerScreen,
  VoiceRecorder: () => VoiceRecorderScreen,
  ScanText: () => ScanTextScreen,
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  AbsenceEditor: () => AbsenceEditorScreen,
  Summary: () => SummaryScreen,
  CategoryList: () => CategoryListScreen,
  CategoryEditor: () => CategoryEditorScreen,
  CategoryTasks: () => CategoryTasksScreen,
  PhotoImport: () => PhotoImportScreen,
  AutomaticBackup: () => AutomaticBackupScreen,
  SummaryNotePicker: () => SummaryNotePickerScreen,
  ReportFormat: () => ReportFormatScreen,
  About: () => AboutScreen,
};
// Two open editors of one block would share an editor draft.
const ID_GETTERS = { BlockEditor: ({ params }) => `${params.date}:${params.blockId}` };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function RootNavigator({ editorDrafts }) {
  const { colors, dark } = useTheme();
  const { profile } = useProfile();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={{ routes: createInitialRoutes(profile, editorDrafts) }}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREEN_GETTERS).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            getId={ID_GETTERS[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
