import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingInviteCode } from '../../hooks/invites/usePendingInviteCode';

/** Offers the invite of an opened link. Joining shows the user's name to the board, so it still takes a tap. */
export function PendingInviteOpener(): null {
  const navigation = useNavigation();
  const [pendingCode, setPendingCode] = usePendingInviteCode();

  useEffect(() => {
    if (pendingCode) {
      setPendingCode(null);
      navigation.navigate('JoinBoard', { code: pendingCode });
    }
  }, [navigation, pendingCode, setPendingCode]);

  return null;
}
