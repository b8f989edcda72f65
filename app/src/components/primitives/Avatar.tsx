import { COLOR_KEYS, type ColorKey, type Member } from '@weeklane/domain';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getInitials } from '../../services/formatting/names';
import { InitialsCircle } from './InitialsCircle';

interface AvatarProps {
  /** A member or a user. `avatarUrl` is a path on the API. */
  person: Pick<Member, 'displayName' | 'avatarUrl'>;
  size?: number;
}

function getAvatarColor(displayName: string): ColorKey {
  const checksum = Array.from(displayName).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COLOR_KEYS[checksum % COLOR_KEYS.length] ?? 'green';
}

export const Avatar = memo(function Avatar({
  person: { displayName, avatarUrl },
  size = 28,
}: AvatarProps): ReactElement {
  const { apiUrl } = useServices();
  return (
    <InitialsCircle initials={getInitials(displayName, 2)} color={getAvatarColor(displayName)} size={size}>
      {avatarUrl && <Image source={apiUrl + avatarUrl} recyclingKey={avatarUrl} style={StyleSheet.absoluteFill} />}
    </InitialsCircle>
  );
});
