import { ScanFileSummary } from './ScanFileSummary';
import { ScanNotices } from './ScanNotices';
import { useLocalizer } from '../../contexts/LocalizerContext';
import { ActionButton } from '../common/ActionButton';
import { ScrollContent } from '../common/ScrollContent';
import { SectionCard } from '../common/SectionCard';
import { TextField } from '../common/TextField';

/** The recognized text below its file. `scan` is the result of `useTextScan`. */
export function ResultEditor({ scan }) {
  const { scanFile, result } = scan;
  const { translateMessage } = useLocalizer();
  const isImage = scanFile.kind === 'image';

  return (
    <ScrollContent>
      <SectionCard>
        <ScanFileSummary
          scanFile={scanFile}
          pageNumbers={result.pageNumbers}
          hasThumbnail={isImage}
          onClose={scan.closeScanFile}
        />
        <ActionButton
          mode="outlined"
          icon={isImage ? 'rotate-right' : 'book-open-page-variant-outline'}
          label={translateMessage(isImage ? 'scan.rotate' : 'scan.changePages')}
          onPress={isImage ? scan.rotateImage : scan.changePages}
        />
      </SectionCard>
      <ScanNotices result={result} fileKind={scanFile.kind} />
      <SectionCard>
        <TextField
          multiline
          minHeight={380}
          label={translateMessage('scan.recognizedText')}
          value={result.editedText}
          onChangeText={scan.setText}
        />
      </SectionCard>
    </ScrollContent>
  );
}
