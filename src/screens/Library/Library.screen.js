import {useCallback, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import QuotaChip from '../../components/feature/account/QuotaChip';
import EmptyLibrary from '../../components/feature/library/EmptyLibrary';
import ProjectActions from '../../components/feature/library/ProjectActions';
import ProjectList from '../../components/feature/library/ProjectList';
import {Routes} from '../../navigator/config/routeName';
import {selectProjects} from '../../stores/slices/projects/selectors';
import {getProjectRoute} from '../../utils/projects/projectRoute';
import styles from './Library.style';

export default function LibraryScreen({navigation}) {
  const projects = useSelector(selectProjects);
  // A snapshot, so that a dialog keeps its text while it fades after a delete.
  const [actionTarget, setActionTarget] = useState(null);
  const [panel, setPanel] = useState(null);

  const openImport = () => navigation.navigate(Routes.Import);

  const openProject = useCallback(
    project =>
      navigation.navigate(getProjectRoute(project), {projectId: project.id}),
    [navigation],
  );

  const showActions = useCallback(project => {
    Keyboard.dismiss();
    setActionTarget(project);
    setPanel('menu');
  }, []);

  return (
    <Screen hasBottomInset={projects.length === 0}>
      <View style={styles.header}>
        <IconButton
          icon="menu"
          label="Open menu"
          size={26}
          onPress={() => navigation.openDrawer()}
        />
        <QuotaChip />
      </View>
      <AppText role="heading" variant="display" style={styles.title}>
        Library
      </AppText>
      {projects.length === 0 ? (
        <EmptyLibrary onImport={openImport} />
      ) : (
        <ProjectList
          projects={projects}
          onOpen={openProject}
          onShowActions={showActions}
          onImport={openImport}
        />
      )}
      {actionTarget && (
        <ProjectActions
          project={actionTarget}
          panel={panel}
          onPanelChange={setPanel}
          onOpen={openProject}
        />
      )}
    </Screen>
  );
}
