import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import LinkRow from '../../components/common/LinkRow';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ScreenBody from '../../components/common/ScreenBody';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionTitle from '../../components/common/SectionTitle';
import SwitchRow from '../../components/common/SwitchRow';
import {showToast} from '../../components/common/ToastHost';
import DeleteAllDataRow from '../../components/feature/settings/DeleteAllDataRow';
import {
  EXPORT_FORMAT_OPTIONS,
  SAMPLE_RATE_OPTIONS,
} from '../../constants/settings';
import {useServices} from '../../context/ServicesContext';
import {settingsChanged} from '../../stores/slices/settings';
import {
  selectDiagnosticsEnabled,
  selectExportFormat,
  selectInstallId,
  selectSampleRate,
} from '../../stores/slices/settings/selectors';
import styles from './Settings.style';

function ChoiceCard({icon, title, description, ...chipGroupProps}) {
  return (
    <Card>
      <Row icon={icon} title={title} description={description} />
      <View style={styles.choices}>
        <ChipGroup label={title} {...chipGroupProps} />
      </View>
    </Card>
  );
}

export default function SettingsScreen() {
  const dispatch = useDispatch();
  const {clipboard} = useServices();
  const exportFormat = useSelector(selectExportFormat);
  const sampleRate = useSelector(selectSampleRate);
  const diagnosticsEnabled = useSelector(selectDiagnosticsEnabled);
  const installId = useSelector(selectInstallId);

  const createSetter = name => value =>
    dispatch(settingsChanged({[name]: value}));

  function copyInstallId() {
    clipboard.copyText(installId);
    showToast({tone: 'success', title: 'Install ID copied'});
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <SectionTitle>Audio</SectionTitle>
        <ChoiceCard
          icon="file-music-outline"
          title="Default export format"
          description="WAV is lossless. M4A is much smaller."
          options={EXPORT_FORMAT_OPTIONS}
          value={exportFormat}
          onChange={createSetter('exportFormat')}
        />
        <ChoiceCard
          icon="sine-wave"
          title="Sample rate"
          description="For exports and new projects."
          options={SAMPLE_RATE_OPTIONS}
          value={sampleRate}
          onChange={createSetter('sampleRate')}
        />

        <SectionTitle>Privacy</SectionTitle>
        <Card style={styles.rows}>
          <SwitchRow
            icon="chart-timeline-variant"
            title="Share diagnostics"
            description="Send us crash and error reports, without your audio, titles or file names."
            value={diagnosticsEnabled}
            onChange={createSetter('diagnosticsEnabled')}
          />
          <LinkRow
            icon="incognito"
            title="Install ID"
            description={installId}
            trailingIcon="content-copy"
            onPress={copyInstallId}
          />
        </Card>
        <Card>
          <DeleteAllDataRow />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
