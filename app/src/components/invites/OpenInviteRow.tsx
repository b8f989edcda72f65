import type { InviteLink } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInviteSharing } from '../../hooks/invites/useInviteSharing';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { RowLayout } from '../rows/RowLayout';

interface OpenInviteRowProps {
  link: InviteLink;
  boardName: string;
  onRevoke: () => void;
}

export function OpenInviteRow({ link, boardName, onRevoke }: OpenInviteRowProps): ReactElement {
  const { codeText, expiryText, shareInvite } = useInviteSharing(link, boardName);
  const { email } = link.invite;
  const label = email ?? codeText;
  const icon = email ? 'email-outline' : 'key-outline';
  const isLargeFontScale = useIsLargeFontScale();

  return (
    <RowLayout icon={isLargeFontScale ? undefined : icon} label={label} detail={`Expires ${expiryText}`}>
      <View style={styles.actions}>
        <IconButton icon="share-variant-outline" iconSize={20} label={`Share invite ${label}`} onPress={shareInvite} />
        <IconButton
          icon="close"
          iconSize={22}
          color="onSurfaceVariant"
          label={`Revoke invite ${label}`}
          onPress={onRevoke}
        />
      </View>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
