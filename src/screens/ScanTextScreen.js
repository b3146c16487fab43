import { TargetFieldHint } from '../components/block/TargetFieldHint';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ResultActions } from '../components/scan/ResultActions';
import { ResultEditor } from '../components/scan/ResultEditor';
import { ScanControls } from '../components/scan/ScanControls';
import { ScanFileChooser } from '../components/scan/ScanFileChooser';
import { ScanFilePreview } from '../components/scan/ScanFilePreview';
import { ScanProgress } from '../components/scan/ScanProgress';
import { useLocalizer } from '../contexts/LocalizerContext';
import { useTextScan } from '../hooks/scan/useTextScan';

export function ScanTextScreen({ route }) {
  const targetField = route.params?.targetField;
  const canInsertIntoBlock = targetField !== undefined;
  const title = useLocalizer().translateMessage('notes.scanText');
  const scan = useTextScan({ canInsertIntoBlock });

  if (!scan.scanFile) {
    return (
      <ScreenLayout title={title}>
        <ScanFileChooser
          isPicking={scan.isPicking}
          isPdfUnreadable={scan.isPdfUnreadable}
          onPick={scan.pickScanFile}
        />
      </ScreenLayout>
    );
  }

  if (scan.result?.text) {
    return (
      <ScreenLayout
        title={title}
        footer={
          <>
            {targetField && <TargetFieldHint fieldName={targetField} />}
            <ResultActions scan={scan} canInsertIntoBlock={canInsertIntoBlock} />
          </>
        }
      >
        <ResultEditor scan={scan} />
      </ScreenLayout>
    );
  }

  const footer = scan.isScanning ? (
    <ScanProgress progress={scan.progress} onCancel={scan.cancelScan} />
  ) : (
    <ScanControls scan={scan} />
  );
  return (
    <ScreenLayout title={title} footer={footer}>
      <ScanFilePreview scan={scan} />
    </ScreenLayout>
  );
}
