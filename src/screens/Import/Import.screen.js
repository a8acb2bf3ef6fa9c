import {useState} from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Screen from '../../components/common/Screen';
import ScreenBody from '../../components/common/ScreenBody';
import ScreenHeader from '../../components/common/ScreenHeader';
import ImportFooter from '../../components/feature/import/ImportFooter';
import SelectedFile from '../../components/feature/import/SelectedFile';
import SourceButtons from '../../components/feature/import/SourceButtons';
import SplitModePicker from '../../components/feature/import/SplitModePicker';
import {AudioType, SplitMode} from '../../constants/project';
import {useImportSelection} from '../../hooks/import/useImportSelection';
import {useProjectImport} from '../../hooks/import/useProjectImport';
import {useQuotaGate} from '../../hooks/account/useQuotaGate';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {Routes} from '../../navigator/config/routeName';

export default function ImportScreen({navigation, route}) {
  const {
    status,
    selection,
    audio,
    pickFile,
    setTitle,
    hasRecording,
    discardRecording,
  } = useImportSelection(route.params ?? {});
  const [splitMode, setSplitMode] = useState(SplitMode.Full);
  const [audioType, setAudioType] = useState(AudioType.Music);
  const {startImport, percent} = useProjectImport();
  const runWithinQuota = useQuotaGate();
  const {runAfterDiscard, dialogProps} = useDiscardGuard(
    hasRecording,
    discardRecording,
  );
  const isImporting = percent !== null;

  function openFilePicker() {
    // iOS cannot present the picker while the confirmation is still closing, so
    // after a discard it takes a second tap.
    runAfterDiscard(hasRecording ? () => {} : pickFile);
  }

  function openRecorder() {
    // The quota comes first, so that the last free recording is not discarded in vain.
    runWithinQuota('recording', () =>
      runAfterDiscard(() => navigation.navigate(Routes.Record, {})),
    );
  }

  function importSelection() {
    startImport({
      sourcePath: selection.path,
      isOnlyCopy: hasRecording,
      title: selection.title,
      durationMs: audio.durationMs,
      sourceSizeBytes: audio.sizeBytes,
      splitMode,
      audioType: splitMode === SplitMode.Vocals ? audioType : AudioType.Music,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Import" exit="close" />
      <ScreenBody
        footer={
          <ImportFooter
            audio={audio}
            splitMode={splitMode}
            percent={percent}
            onImport={importSelection}
          />
        }>
        <SourceButtons
          disabled={isImporting || status === 'reading'}
          onPickFile={openFilePicker}
          onRecord={openRecorder}
        />
        <SelectedFile
          status={status}
          selection={selection}
          audio={audio}
          onRename={setTitle}
        />
        <SplitModePicker
          splitMode={splitMode}
          audioType={audioType}
          disabled={isImporting}
          onSplitModeChange={setSplitMode}
          onAudioTypeChange={setAudioType}
        />
      </ScreenBody>
      <ConfirmDialog
        title="Discard this recording?"
        message="It isn't saved in a project yet."
        cancelLabel="Keep"
        confirmLabel="Discard"
        isDestructive
        {...dialogProps}
      />
    </Screen>
  );
}
