import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';

export const SearchButton = memo(function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />;
});
