import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNowMs} from '../../../../hooks/useNowMs';
import {useRetrySplit} from '../../../../hooks/useRetrySplit';
import {matchesQuery} from '../../../../utils/projects/titles';
import EmptyState from '../../../common/EmptyState';
import RoundButton from '../../../common/RoundButton';
import ProjectCard from '../ProjectCard';
import SearchField from '../SearchField';
import styles from './style';

/** The searchable list of projects, under the floating Import button. */
export default function ProjectList({
  projects,
  onOpen,
  onShowActions,
  onImport,
}) {
  const [query, setQuery] = useState('');
  const nowMs = useNowMs();
  const retrySplit = useRetrySplit();
  const bottomInset = {marginBottom: useSafeAreaInsets().bottom};

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <FlatList
        data={projects.filter(project => matchesQuery(project.title, query))}
        renderItem={({item}) => (
          <ProjectCard
            project={item}
            nowMs={nowMs}
            onOpen={onOpen}
            onRetry={retrySplit}
            onShowActions={onShowActions}
          />
        )}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <EmptyState
              icon="magnify"
              title="No matches"
              message={`No project has “${query.trim()}” in its name. Try a shorter search.`}
            />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.buttonClearance, bottomInset]} />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <RoundButton
        icon="plus"
        label="Import"
        onPress={onImport}
        style={[styles.importButton, bottomInset]}
      />
    </>
  );
}
