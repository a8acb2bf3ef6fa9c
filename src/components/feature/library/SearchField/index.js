import {TextInput, View} from 'react-native';
import {colors} from '../../../../constants/theme';
import Icon from '../../../common/Icon';
import IconButton from '../../../common/IconButton';
import styles from './style';

/** @param {{query: string, onChange: (query: string) => void}} props */
export default function SearchField({query, onChange}) {
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label="Search projects"
        placeholder="Search projects"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="search"
        selectionColor={colors.accentStrong}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color={colors.textSecondary}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
