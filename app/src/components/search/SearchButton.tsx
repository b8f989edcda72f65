import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />;
}
